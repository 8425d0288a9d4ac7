import { useQuery } from '@tanstack/react-query';

import { fetchAllDepartments } from '../api/departments';
import { queryKeys } from '../api/queryKeys';

/** `data` is the array of all departments, by name. For managers and admins. */
export function useDepartments() {
    return useQuery({ queryKey: queryKeys.departments('all'), queryFn: fetchAllDepartments });
}
