import { formatPosition } from '../../utils/peopleFormat';
import { Avatar } from '../Avatar';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Checkbox } from '../Checkbox';
import { Chip } from '../Chip';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { CandidateList } from './CandidateList';

const HIGH_WORKLOAD = 6;

function WorkloadChip({ workload }) {
    if (workload === undefined) {
        return null;
    }
    return <Chip tone={workload >= HIGH_WORKLOAD ? 'warning' : 'muted'} label={`${workload} open`} />;
}

/**
 * Lists the people who can be chosen for `purpose` ('assignee' or 'approver'), except `excludedIds`.
 * Single choice: pressing a row calls `onSelect(person)` and `onClose()`.
 * With `multiple`: each tick calls `onChange(people)` with the new `selectedPeople`, at most `maxCount` of them.
 */
export function PeoplePickerSheet({
    visible,
    title,
    hint,
    purpose,
    excludedIds = [],
    multiple = false,
    selectedPeople = [],
    maxCount = Infinity,
    onSelect,
    onChange,
    onClose,
}) {
    const isFull = selectedPeople.length >= maxCount;

    function selectPerson(person) {
        onSelect(person);
        onClose();
    }

    function setSelected(person, isSelected) {
        onChange(isSelected ? [...selectedPeople, person] : selectedPeople.filter(({ id }) => id !== person.id));
    }

    function renderPerson(person) {
        const rowProps = {
            description: formatPosition(person),
            left: <Avatar name={person.fullName} size={36} />,
            right: <WorkloadChip workload={person.workload} />,
        };
        if (!multiple) {
            return <ListRow title={person.fullName} onPress={() => selectPerson(person)} {...rowProps} />;
        }
        const isSelected = selectedPeople.some(({ id }) => id === person.id);
        return (
            <Checkbox
                label={person.fullName}
                value={isSelected}
                disabled={isFull && !isSelected}
                onChange={(value) => setSelected(person, value)}
                {...rowProps}
            />
        );
    }

    const footer = (
        <>
            <Text variant="caption" align="center" aria-live="polite">
                {isFull ? `${maxCount} chosen, which is the most you can choose` : `${selectedPeople.length} chosen`}
            </Text>
            <Button label="Done" onPress={onClose} />
        </>
    );

    return (
        <BottomSheet tall visible={visible} title={title} onClose={onClose} footer={multiple ? footer : null}>
            {Boolean(hint) && <Text variant="caption">{hint}</Text>}
            <CandidateList purpose={purpose} excludedIds={excludedIds} renderPerson={renderPerson} />
        </BottomSheet>
    );
}
