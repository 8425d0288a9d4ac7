import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

function getNextUpdateMs(nowMs, deadline) {
    const nextMinuteMs = nowMs - (nowMs % millisecondsInMinute) + millisecondsInMinute;
    const deadlineMs = deadline ? new Date(deadline).getTime() : Infinity;
    const boundaryMs = deadlineMs >= nowMs ? Math.min(deadlineMs, nextMinuteMs) : nextMinuteMs;
    // One millisecond past the boundary, because a task is overdue only when deadline < now.
    return boundaryMs + 1;
}

/** The current Date. Updates each minute, on return to the foreground, and as the optional `deadline` passes. */
export function useNow(deadline) {
    const [now, setNow] = useState(() => new Date());

    useEffect(() => {
        const updateNow = () => setNow(new Date());
        const timer = setTimeout(updateNow, getNextUpdateMs(now.getTime(), deadline) - Date.now());
        const subscription = AppState.addEventListener('change', updateNow);
        return () => {
            clearTimeout(timer);
            subscription.remove();
        };
    }, [now, deadline]);

    return now;
}
