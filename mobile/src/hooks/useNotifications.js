import { useMutation, useMutationState } from '@tanstack/react-query';
import { useMemo } from 'react';
import { invalidateAffectedQueries } from '../api/invalidation';
import { fetchNotifications, markAllNotificationsRead, markNotificationRead } from '../api/notifications';
import { queryKeys } from '../api/queryKeys';
import { showToast } from '../utils/feedback';
import { usePagedQuery } from './usePagedQuery';

const MARK_READ_KEY = ['markNotificationRead'];
const MUTATION_OPTIONS = {
    // The returned promise keeps the mutation pending until the list has been refetched.
    onSuccess: () => invalidateAffectedQueries('notification'),
    onError: (error) => showToast(error.message),
};

/** The paged notifications. One that is being marked read appears read at once, and unread again on failure. */
export function useNotifications() {
    const query = usePagedQuery({ queryKey: queryKeys.notifications('list'), fetchPage: fetchNotifications });
    const markOne = useMutation({ ...MUTATION_OPTIONS, mutationKey: MARK_READ_KEY, mutationFn: markNotificationRead });
    const markAll = useMutation({ ...MUTATION_OPTIONS, mutationFn: markAllNotificationsRead });
    const pendingIds = useMutationState({
        filters: { mutationKey: MARK_READ_KEY, status: 'pending' },
        select: (mutation) => mutation.state.variables,
    });

    const notifications = useMemo(
        () =>
            query.items.map((item) =>
                markAll.isPending || pendingIds.includes(item.id) ? { ...item, read: true } : item,
            ),
        [query.items, markAll.isPending, pendingIds],
    );
    const unreadCount = markAll.isPending ? 0 : query.data?.pages[0].unreadCount;

    return { query, notifications, unreadCount, markRead: markOne.mutate, markAllRead: markAll.mutate };
}
