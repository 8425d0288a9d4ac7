import { getPeriodRange, shiftDate } from '../periods.js';
import { TREND_LENGTH } from './constants.js';
import { addPercentages, calculateChange, calculatePercent } from './formulas.js';

/**
 * The date ranges to count for the trend that ends with the period of `date`, oldest first.
 * The first range is not part of the trend: it is the base of the first change.
 */
export function getTrendRanges(period, date) {
    return Array.from({ length: TREND_LENGTH + 1 }, (_, index) =>
        getPeriodRange(period, shiftDate(date, period, index - TREND_LENGTH)),
    );
}

/** Builds the trend from the counts of each range of `getTrendRanges`. */
export function buildTrend(rangeCounts) {
    const periods = rangeCounts.map(addPercentages);
    return periods.slice(1).map((figures, index) => {
        const previousFigures = periods[index];
        return {
            ...figures,
            firstRoundPct: calculatePercent(figures.firstRound, figures.approved),
            completionChange: calculateChange(figures.completionPct, previousFigures.completionPct),
            onTimeChange: calculateChange(figures.onTimePct, previousFigures.onTimePct),
        };
    });
}
