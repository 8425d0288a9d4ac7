import { useQuery } from '@tanstack/react-query';
import * as z from 'zod';
import { apiClient } from '../api/client';
import { queryKeys } from '../api/queryKeys';

const unreadCountSchema = z.object({ unreadCount: z.number() });
const taskCountsSchema = z.looseObject({ total: z.number() });

export function useUnreadCount() {
    const { data } = useQuery({
        queryKey: queryKeys.notifications('unreadCount'),
        queryFn: ({ signal }) =>
            apiClient.get('/notifications', { params: { limit: 1 }, schema: unreadCountSchema, signal }),
    });
    return data?.unreadCount ?? 0;
}

export function usePendingApprovalCount() {
    const { data } = useQuery({
        queryKey: queryKeys.tasks('counts', 'approvals'),
        queryFn: ({ signal }) =>
            apiClient.get('/tasks/counts', { params: { scope: 'approvals' }, schema: taskCountsSchema, signal }),
    });
    return data?.total ?? 0;
}
