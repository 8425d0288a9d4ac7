import { createOptions } from '../../constants/labels';
import { PERIOD_LABELS } from '../../constants/statsTexts';
import { DateField } from '../DateField';
import { SegmentedControl } from '../SegmentedControl';
import { PeriodStepper } from './PeriodStepper';

const OPTIONS = createOptions({ ...PERIOD_LABELS, custom: 'Dates' });

/** Chooses the week or month of `selection`, or, while `customRange` is not null, any two dates. */
export function RangeControls({ selection, customRange, error, onChangeCustomRange }) {
    function selectOption(value) {
        if (value === 'custom') {
            onChangeCustomRange(customRange ?? selection.range);
        } else {
            onChangeCustomRange(null);
            selection.setPeriod(value);
        }
    }

    function renderDateField(field, label) {
        return (
            <DateField
                label={label}
                value={customRange[field]}
                error={error?.issues.find(({ path }) => path[0] === field)?.message}
                onChange={(date) => onChangeCustomRange({ ...customRange, [field]: date })}
            />
        );
    }

    return (
        <>
            <SegmentedControl
                label="Period"
                variant="surface"
                options={OPTIONS}
                value={customRange ? 'custom' : selection.period}
                onChange={selectOption}
            />
            {customRange ? (
                <>
                    {renderDateField('from', 'First day')}
                    {renderDateField('to', 'Last day')}
                </>
            ) : (
                <PeriodStepper selection={selection} />
            )}
        </>
    );
}
