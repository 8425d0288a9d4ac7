import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { fetchTask } from '../api/tasks';

export function useTask(taskId) {
    return useQuery({ queryKey: queryKeys.task(taskId), queryFn: ({ signal }) => fetchTask(taskId, { signal }) });
}
