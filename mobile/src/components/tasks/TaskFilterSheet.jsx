import { createFilterOptions, PRIORITY_LABELS } from '../../constants/labels';
import { DEFAULT_FILTERS, STATUS_FILTER_LABELS } from '../../utils/taskFilters';
import { ChipGroup } from '../ChipGroup';
import { FilterSheet } from '../FilterSheet';
import { SwitchRow } from '../SwitchRow';

const STATUS_OPTIONS = createFilterOptions(STATUS_FILTER_LABELS);
const PRIORITY_OPTIONS = createFilterOptions(PRIORITY_LABELS);

export function TaskFilterSheet({ visible, filters, onChange, onClose }) {
    const getFieldProps = (name) => ({
        value: filters[name],
        onChange: (value) => onChange({ ...filters, [name]: value }),
    });

    return (
        <FilterSheet
            visible={visible}
            closeLabel="Show tasks"
            onReset={() => onChange(DEFAULT_FILTERS)}
            onClose={onClose}
        >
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
        </FilterSheet>
    );
}
