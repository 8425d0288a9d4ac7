import { useController, useWatch } from 'react-hook-form';
import { formatCount } from '../../utils/format';
import { Divider } from '../Divider';
import { SwitchRow } from '../SwitchRow';
import { LockNote } from './LockNote';

/** The choice between one shared task and a task for each assignee. It appears with the second assignee. */
export function PerAssigneeField({ control, lock }) {
    const { field } = useController({ control, name: 'isPerAssignee' });
    const assigneeCount = useWatch({ control, name: 'assigneeIds' }).length;
    if (assigneeCount < 2) {
        return null;
    }
    const description = field.value
        ? `${formatCount(assigneeCount, 'task')}, each done and approved on its own`
        : 'Off: they share one task and submit it once';

    return (
        <>
            <Divider />
            <SwitchRow
                label="A separate task for each assignee"
                description={description}
                value={field.value}
                disabled={Boolean(lock.reason)}
                onChange={field.onChange}
            />
            <LockNote reason={lock.reason} />
        </>
    );
}
