import { useQuery } from '@tanstack/react-query';
import { fetchUnreadCount } from '../api/notifications';
import { queryKeys } from '../api/queryKeys';
import { useTaskCounts } from './useTaskList';

export function useUnreadCount() {
    const { data } = useQuery({
        queryKey: queryKeys.notifications('unreadCount'),
        queryFn: fetchUnreadCount,
    });
    return data?.unreadCount ?? 0;
}

export function usePendingApprovalCount() {
    return useTaskCounts('approvals').data?.total ?? 0;
}
