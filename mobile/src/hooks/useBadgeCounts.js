import { useQuery } from '@tanstack/react-query';
import * as z from 'zod';
import { apiClient } from '../api/client';
import { queryKeys } from '../api/queryKeys';
import { useTaskCounts } from './useTaskList';

const unreadCountSchema = z.object({ unreadCount: z.number() });

export function useUnreadCount() {
    const { data } = useQuery({
        queryKey: queryKeys.notifications('unreadCount'),
        queryFn: ({ signal }) =>
            apiClient.get('/notifications', { params: { limit: 1 }, schema: unreadCountSchema, signal }),
    });
    return data?.unreadCount ?? 0;
}

export function usePendingApprovalCount() {
    return useTaskCounts('approvals').data?.total ?? 0;
}
