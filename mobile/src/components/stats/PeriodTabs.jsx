import { createOptions } from '../../constants/labels';
import { PERIOD_LABELS } from '../../constants/statsTexts';
import { SegmentedControl } from '../SegmentedControl';

const OPTIONS = createOptions(PERIOD_LABELS);

/** `selection` is the result of usePeriodSelection. */
export function PeriodTabs({ selection, variant }) {
    return (
        <SegmentedControl
            label="Period"
            variant={variant}
            options={OPTIONS}
            value={selection.period}
            onChange={selection.setPeriod}
        />
    );
}
