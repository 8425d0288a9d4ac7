import { createOptions, PRIORITY_LABELS } from '../../constants/labels';
import { DEFAULT_FILTERS, STATUS_FILTER_LABELS } from '../../utils/taskFilters';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ChipGroup } from '../ChipGroup';
import { SwitchRow } from '../SwitchRow';

const ANY_OPTION = { value: null, label: 'Any' };
const STATUS_OPTIONS = [ANY_OPTION, ...createOptions(STATUS_FILTER_LABELS)];
const PRIORITY_OPTIONS = [ANY_OPTION, ...createOptions(PRIORITY_LABELS)];

/** Each choice applies at once, so closing the sheet in any way keeps it. */
export function TaskFilterSheet({ visible, filters, onChange, onClose }) {
    const getFieldProps = (name) => ({
        value: filters[name],
        onChange: (value) => onChange({ ...filters, [name]: value }),
    });
    const footer = (
        <ButtonRow>
            <Button variant="secondary" label="Reset" onPress={() => onChange(DEFAULT_FILTERS)} />
            <Button label="Show tasks" onPress={onClose} />
        </ButtonRow>
    );

    return (
        <BottomSheet visible={visible} title="Filters" onClose={onClose} footer={footer}>
            <ChipGroup
                label="Status"
                hint="Open means assigned, in progress or rejected."
                options={STATUS_OPTIONS}
                {...getFieldProps('status')}
            />
            <ChipGroup label="Priority" options={PRIORITY_OPTIONS} {...getFieldProps('priority')} />
            <SwitchRow
                icon="alert-circle"
                label="Overdue only"
                description="Past the deadline and not yet approved"
                {...getFieldProps('overdue')}
            />
        </BottomSheet>
    );
}
