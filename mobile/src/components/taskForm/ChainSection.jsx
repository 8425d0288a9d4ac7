import { TASK_LIMITS } from '@countersign/domain/tasks/constants.js';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useSession';
import { Button } from '../Button';
import { Field } from '../Field';
import { PeoplePickerSheet } from '../people/PeoplePickerSheet';
import { Row } from '../Row';
import { SectionCard } from '../SectionCard';
import { ApproverRow } from './ApproverRow';
import { LockNote } from './LockNote';

const { maxApproverCount } = TASK_LIMITS;

/** `people` maps ids to the people known to the form. `onPickPeople` adds those chosen in the picker to it. */
export function ChainSection({ control, people, lock, onPickPeople }) {
    const user = useCurrentUser();
    const { field, fieldState } = useController({ control, name: 'approverIds' });
    const assigneeIds = useWatch({ control, name: 'assigneeIds' });
    // The index that the picker fills: that of an existing stage to replace it, or the chain's length to add one.
    const [pickerIndex, setPickerIndex] = useState(null);
    const approverIds = field.value;
    const stageCount = approverIds.length;
    const excludedIds = [...approverIds, ...assigneeIds, ...lock.excludedIds];

    function setApprover(index, person) {
        const nextIds = [...approverIds];
        nextIds[index] = person.id;
        onPickPeople([person]);
        field.onChange(nextIds);
    }

    function swapApprovers(index, otherIndex) {
        const nextIds = [...approverIds];
        nextIds[index] = approverIds[otherIndex];
        nextIds[otherIndex] = approverIds[index];
        field.onChange(nextIds);
    }

    function getRowActions({ id, fullName }, index) {
        const moveActions = [
            {
                icon: 'chevron-up',
                label: `Move ${fullName} up`,
                disabled: index === lock.fixedCount,
                onPress: () => swapApprovers(index, index - 1),
            },
            {
                icon: 'chevron-down',
                label: `Move ${fullName} down`,
                disabled: index === stageCount - 1,
                onPress: () => swapApprovers(index, index + 1),
            },
        ];
        const removeAction = {
            icon: 'x',
            label: `Remove ${fullName}`,
            onPress: () => field.onChange(approverIds.filter((approverId) => approverId !== id)),
        };
        const replaceAction = { icon: 'repeat', label: `Replace ${fullName}`, onPress: () => setPickerIndex(index) };
        const canReorder = stageCount - lock.fixedCount > 1;
        return [...(canReorder ? moveActions : []), index < lock.minCount ? replaceAction : removeAction];
    }

    return (
        <SectionCard icon="git-commit" title="Approval chain" caption={`${stageCount} of ${maxApproverCount}`}>
            <Field
                error={fieldState.error?.message}
                hint={stageCount === 0 && 'Who signs off the result? They decide one after another, in this order.'}
                style={styles.stages}
            >
                {approverIds.map((id, index) => (
                    <ApproverRow
                        key={id}
                        person={people[id]}
                        index={index}
                        isFixed={index < lock.fixedCount}
                        actions={getRowActions(people[id], index)}
                    />
                ))}
            </Field>
            {stageCount < maxApproverCount && (
                <Row wrap justify="space-between" style={styles.addButtons}>
                    <Button
                        variant="text"
                        icon="plus"
                        label="Add approver"
                        onPress={() => setPickerIndex(stageCount)}
                    />
                    {!excludedIds.includes(user.id) && (
                        <Button
                            variant="text"
                            icon="user"
                            label="Add me"
                            onPress={() => setApprover(stageCount, user)}
                        />
                    )}
                </Row>
            )}
            <LockNote reason={lock.reason} />
            <PeoplePickerSheet
                visible={pickerIndex !== null}
                title={`Approver for stage ${pickerIndex + 1}`}
                hint="Nobody who works or has worked on this task can approve it."
                purpose="approver"
                excludedIds={excludedIds}
                onSelect={(person) => setApprover(pickerIndex, person)}
                onClose={() => setPickerIndex(null)}
            />
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    stages: { gap: spacing.sm },
    addButtons: { rowGap: 0, marginVertical: -6 },
});
