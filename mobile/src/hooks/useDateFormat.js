import { useMemo } from 'react';
import { createDateFormat } from '../utils/dateFormat';
import { useNow } from './useNow';
import { useCurrentUser } from './useSession';

/** Date formatters in the organization's time zone. See createDateFormat. */
export function useDateFormat() {
    const { timeZone } = useCurrentUser().organization;
    const now = useNow();
    return useMemo(() => createDateFormat(timeZone, now), [timeZone, now]);
}
