import { shiftDate } from '@countersign/domain/periods.js';
import { dateSchema } from '@countersign/domain/schemas.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import * as z from 'zod';
import { useDateFormat } from './useDateFormat';

export const CALENDAR_VIEW_LABELS = { day: 'Day', week: 'Week', month: 'Month' };

// The route's params can come from a URL.
const paramsSchema = z.object({
    view: z.enum(Object.keys(CALENDAR_VIEW_LABELS)).catch('month'),
    date: dateSchema.optional().catch(undefined),
});

/** The Calendar route's `view` and selected `date`. Until a date is chosen, it follows the current day. */
export function useCalendarSelection() {
    const navigation = useNavigation();
    const { params = {} } = useRoute();
    const { today } = useDateFormat();
    const { view, date = today } = paramsSchema.parse(params);

    return {
        view,
        date,
        selectView: (nextView) => navigation.setParams({ view: nextView }),
        selectDate: (nextDate) => navigation.setParams({ date: nextDate }),
        selectToday: () => navigation.setParams({ date: undefined }),
        openDay: (nextDate) => navigation.setParams({ view: 'day', date: nextDate }),
        shiftPeriod: (count) => navigation.setParams({ date: shiftDate(date, view, count) }),
    };
}
