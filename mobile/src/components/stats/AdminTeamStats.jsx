import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDepartments } from '../../hooks/useDepartments';
import { useCurrentUser } from '../../hooks/useSession';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { QueryState } from '../QueryState';
import { SelectField } from '../SelectField';
import { TeamStats } from './TeamStats';

/** An admin's Team view: the workload of a department of their choice, at first their own. */
export function AdminTeamStats() {
    const navigation = useNavigation();
    const [chosenId, setChosenId] = useState(useCurrentUser().departmentId);

    function renderDepartment(departments) {
        const department = departments.find(({ id }) => id === chosenId) ?? departments[0];
        if (!department) {
            return (
                <Card>
                    <EmptyState
                        icon="users"
                        title="No departments yet"
                        hint="Each department's workload will appear here."
                        action={{ label: 'Add a department', onPress: () => navigation.navigate('Departments') }}
                    />
                </Card>
            );
        }
        const options = departments.map(({ id, name }) => ({ value: id, label: name }));
        return (
            <>
                <Card>
                    <SelectField label="Department" options={options} value={department.id} onChange={setChosenId} />
                </Card>
                <TeamStats departmentId={department.id} />
            </>
        );
    }

    return <QueryState query={useDepartments()}>{renderDepartment}</QueryState>;
}
