import { colors } from '../../constants/theme';
import { isCountSelected, toggleCountFilter } from '../../utils/taskFilters';
import { CountStrip } from '../CountStrip';

const COUNT_LABELS = { open: 'Open', submitted: 'Submitted', overdue: 'Overdue', approved: 'Approved' };

/** The scope's `counts`, undefined while they load. Each number toggles the filter for the tasks behind it. */
export function TaskCountStrip({ counts, filters, onChangeFilters }) {
    const items = Object.entries(COUNT_LABELS).map(([countName, label]) => ({
        value: countName,
        label,
        count: counts?.[countName],
        color: countName === 'overdue' && counts?.overdue > 0 ? colors.danger : colors.brand,
        isSelected: isCountSelected(filters, countName),
    }));
    const toggleCount = (countName) => onChangeFilters(toggleCountFilter(filters, countName));

    return <CountStrip label="Task counts" items={items} onSelect={toggleCount} />;
}
