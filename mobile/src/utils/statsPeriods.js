import { getPeriodRange, parseCalendarDate, shiftDate } from '@countersign/domain/periods.js';
import { TREND_LENGTH } from '@countersign/domain/stats/constants.js';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

const DIFFERENCE_FUNCTIONS = { week: differenceInCalendarISOWeeks, month: differenceInCalendarMonths };

/**
 * The first day of the last period of the trend that shows `date`. Trends are fixed pages of TREND_LENGTH periods,
 * counted back from `today`, so that selecting a period neither moves the chart nor needs a request.
 */
export function getTrendEndDate(period, date, today) {
    const periodOffset = DIFFERENCE_FUNCTIONS[period](parseCalendarDate(today), parseCalendarDate(date));
    const pageIndex = Math.floor(periodOffset / TREND_LENGTH);
    return getPeriodRange(period, shiftDate(today, period, -pageIndex * TREND_LENGTH)).from;
}
