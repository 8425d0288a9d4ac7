import { isOverdue } from '@countersign/domain/tasks/state.js';
import { useEffect } from 'react';
import { refetchTaskLists } from '../api/tasks';
import { useNow } from './useNow';
import { useTaskList } from './useTaskList';

/** Refetches the task lists and counts when the next deadline in `scope` passes, for which no event is sent. */
export function useOverdueRefresh(scope) {
    const [nextDueTask] = useTaskList({ scope, overdue: false, limit: 1 }).items;
    const now = useNow(nextDueTask?.deadline);

    // If the server's clock is behind, nextDueTask stays the same and the next minute's `now` tries again.
    useEffect(() => {
        if (nextDueTask && isOverdue(nextDueTask, now)) {
            refetchTaskLists();
        }
    }, [nextDueTask, now]);
}
