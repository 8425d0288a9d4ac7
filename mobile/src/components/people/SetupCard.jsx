import { isAdmin } from '@countersign/domain/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useDepartments } from '../../hooks/useDepartments';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCurrentUser } from '../../hooks/useSession';
import { useUserCounts } from '../../hooks/useUsers';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { SectionCard } from '../SectionCard';
import { DepartmentDialog } from './DepartmentDialog';

function SetupSteps() {
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const departments = useDepartments().data;
    const userCounts = useUserCounts().data;
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    if (!departments || !userCounts) {
        return null;
    }
    const hasDepartment = departments.length > 0;
    if (hasDepartment && userCounts.total > 1) {
        return null;
    }

    return (
        <SectionCard icon="compass" title="Get started" caption={`Step ${hasDepartment ? 2 : 1} of 2`}>
            <ListRow
                left={
                    <IconTile
                        size={36}
                        icon={hasDepartment ? 'check' : 'briefcase'}
                        tone={hasDepartment ? 'success' : 'selected'}
                    />
                }
                title="Your first department"
                description={hasDepartment ? departments[0].name : 'Managers assign tasks within their department.'}
            />
            <ListRow
                left={<IconTile size={36} icon="user-plus" tone={hasDepartment ? 'selected' : 'muted'} />}
                title="Your first colleagues"
                description="Each gets an email to choose a password."
            />
            {hasDepartment ? (
                <Button
                    label="Invite someone"
                    onPress={() => navigation.navigate('InviteUser', { departmentId: departments[0].id })}
                />
            ) : (
                <Button label="Create a department" disabled={!isOnline} onPress={() => setIsDialogOpen(true)} />
            )}
            <Button
                variant="text"
                label="Import a staff list instead"
                onPress={() => navigation.navigate('ImportUsers')}
            />
            {isDialogOpen && <DepartmentDialog onClose={() => setIsDialogOpen(false)} />}
        </SectionCard>
    );
}

/** Leads an admin to the first department and the first invitation. Renders nothing once both exist. */
export function SetupCard() {
    return isAdmin(useCurrentUser()) ? <SetupSteps /> : null;
}
