import { getPeriodRange } from '@countersign/domain/periods.js';
import { useState } from 'react';
import { useDateFormat } from './useDateFormat';

/** The selected week or month. A selection in the current period is stored as null, so that it follows today. */
export function usePeriodSelection(initialSelection) {
    const { today } = useDateFormat();
    const [period, setPeriod] = useState(initialSelection?.period ?? 'week');
    const [date, setDate] = useState(initialSelection?.date ?? null);
    const range = getPeriodRange(period, date ?? today);

    function selectDate(nextDate) {
        setDate(getPeriodRange(period, nextDate).to >= today ? null : nextDate);
    }

    return { period, range, isCurrent: range.to >= today, setPeriod, selectDate };
}
