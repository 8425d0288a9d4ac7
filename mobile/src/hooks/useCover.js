import { useMutation, useQuery } from '@tanstack/react-query';
import { deleteCover, fetchCover, saveCover } from '../api/profile';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';

const COVER_KEY = queryKeys.users('ownCover');

function cacheCover(response) {
    queryClient.setQueryData(COVER_KEY, response);
    // A change of cover moves stages to or from the deputy.
    queryClient.invalidateQueries({ queryKey: queryKeys.tasks() });
    queryClient.invalidateQueries({ queryKey: queryKeys.task() });
}

/** `data.cover` is the current or planned cover, or null. For managers and admins only. */
export function useCover() {
    return useQuery({ queryKey: COVER_KEY, queryFn: fetchCover });
}

export function useSaveCover() {
    return useMutation({ mutationFn: saveCover, onSuccess: cacheCover });
}

export function useEndCover() {
    return useMutation({ mutationFn: deleteCover, onSuccess: () => cacheCover({ cover: null }) });
}
