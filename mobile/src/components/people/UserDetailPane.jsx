import { checkInvitationResend } from '@countersign/domain/people/guards.js';
import { hasProfile } from '@countersign/domain/roles.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useUser } from '../../hooks/useUsers';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Header } from '../Header';
import { QueryState } from '../QueryState';
import { Row } from '../Row';
import { ScrollScreen } from '../ScrollScreen';
import { AccessCard } from './AccessCard';
import { EditUserDialog } from './EditUserDialog';
import { InvitationCard } from './InvitationCard';
import { OpenTasksCard } from './OpenTasksCard';
import { UserStatusChip } from './UserStatusChip';
import { UserSummaryCard } from './UserSummaryCard';

const NOT_FOUND_STATE = { title: "This person can't be found", hint: 'Look for them in the list of users.' };

function UserSections({ user }) {
    return (
        <>
            <UserSummaryCard user={user} />
            {user.status === 'incomplete' && (
                <Banner
                    tone="warning"
                    icon="alert-triangle"
                    title="Not set up yet"
                    message="They can start work once they have a role and a department."
                />
            )}
            <Row wrap gap="md" align="stretch">
                {checkInvitationResend(user) === null && <InvitationCard user={user} style={styles.card} />}
                {hasProfile(user) && <OpenTasksCard userId={user.id} style={styles.card} />}
                <AccessCard user={user} style={styles.card} />
            </Row>
        </>
    );
}

export function UserDetailPane({ userId }) {
    const query = useUser(userId);
    const user = query.data;
    const isOnline = useIsOnline();
    const [isEditing, setIsEditing] = useState(false);

    const header = user ? (
        <Header title={user.fullName} right={<UserStatusChip user={user} />} titleBelow />
    ) : (
        <Header title="User" />
    );
    const footer = user && (
        <Button
            icon="edit-2"
            label={user.status === 'incomplete' ? 'Set role and department' : 'Edit role and details'}
            disabled={!isOnline}
            onPress={() => setIsEditing(true)}
        />
    );

    return (
        <ScrollScreen overlap={Boolean(user)} header={header} footer={footer} onRefresh={query.refetch}>
            <QueryState query={query} notFound={NOT_FOUND_STATE}>
                {() => <UserSections user={user} />}
            </QueryState>
            {isEditing && <EditUserDialog user={user} onClose={() => setIsEditing(false)} />}
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, flexShrink: 1, flexBasis: 320, maxWidth: '100%' },
});
