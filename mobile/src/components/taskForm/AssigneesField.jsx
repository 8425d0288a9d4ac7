import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip } from '../Chip';
import { Field } from '../Field';
import { PeoplePickerSheet } from '../people/PeoplePickerSheet';
import { Row } from '../Row';
import { LockNote } from './LockNote';

const COLLAPSED_CHIP_COUNT = 8;

function AssigneeChip({ person, isFixed, onRemove }) {
    if (isFixed) {
        return <Chip tone="muted" icon="lock" label={person.fullName} style={styles.fixedChip} />;
    }
    const isDeactivated = person.active === false;
    return (
        <Chip
            tone={isDeactivated ? 'warning' : 'info'}
            label={isDeactivated ? `${person.fullName} (deactivated)` : person.fullName}
            icon={isDeactivated ? 'alert-triangle' : undefined}
            trailingIcon="x"
            aria-label={`Remove ${person.fullName}`}
            onPress={onRemove}
        />
    );
}

/** `people` maps ids to the people known to the form. `onPickPeople` adds those chosen in the picker to it. */
export function AssigneesField({ control, people, lock, onPickPeople }) {
    const { field, fieldState } = useController({ control, name: 'assigneeIds' });
    const approverIds = useWatch({ control, name: 'approverIds' });
    const [isPickerVisible, setIsPickerVisible] = useState(false);
    const [isExpanded, setIsExpanded] = useState(false);
    // A deactivated assignee needs replacing, so their chip is never collapsed.
    const visibleIds = field.value.filter(
        (id, index) => isExpanded || index < COLLAPSED_CHIP_COUNT || people[id].active === false,
    );
    const hiddenCount = field.value.length - visibleIds.length;
    const fixedIds = field.value.filter((id) => lock.fixedIds.includes(id));
    const removableIds = field.value.filter((id) => !lock.fixedIds.includes(id));

    function setRemovablePeople(selectedPeople) {
        onPickPeople(selectedPeople);
        field.onChange([...fixedIds, ...selectedPeople.map(({ id }) => id)]);
    }

    return (
        <Field label="Assignees" error={fieldState.error?.message}>
            <Row wrap style={styles.chips}>
                {visibleIds.map((assigneeId) => (
                    <AssigneeChip
                        key={assigneeId}
                        person={people[assigneeId]}
                        isFixed={fixedIds.includes(assigneeId)}
                        onRemove={() => field.onChange(field.value.filter((id) => id !== assigneeId))}
                    />
                ))}
                {hiddenCount > 0 && (
                    <Chip
                        label={`Show ${hiddenCount} more`}
                        trailingIcon="chevron-down"
                        onPress={() => setIsExpanded(true)}
                    />
                )}
                {field.value.length < lock.maxCount && (
                    <Chip icon="plus" label="Add" aria-label="Add assignees" onPress={() => setIsPickerVisible(true)} />
                )}
            </Row>
            <LockNote reason={lock.reason} />
            <PeoplePickerSheet
                multiple
                visible={isPickerVisible}
                title="Choose assignees"
                hint={approverIds.length > 0 && "People in the approval chain can't be assignees."}
                purpose="assignee"
                excludedIds={[...approverIds, ...fixedIds]}
                selectedPeople={removableIds.map((id) => people[id])}
                maxCount={lock.maxCount - fixedIds.length}
                onChange={setRemovablePeople}
                onClose={() => setIsPickerVisible(false)}
            />
        </Field>
    );
}

const styles = StyleSheet.create({
    // A chip's touch target already has 6 pt above and below the pill.
    chips: { rowGap: 0, marginTop: -4 },
    fixedChip: { marginVertical: 6, paddingVertical: 7 },
});
