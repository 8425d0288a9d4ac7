import { useMutation, useQueryClient } from '@tanstack/react-query';
import { updateSettings } from '../api/profile';
import { queryKeys } from '../api/queryKeys';
import { showToast } from '../utils/feedback';
import { useCurrentUser } from './useSession';

/** Returns `[value, setValue]` for the /me field `name`. A new value shows at once, and reverts if saving fails. */
export function useProfileSetting(name) {
    const user = useCurrentUser();
    const queryClient = useQueryClient();
    const mutation = useMutation({
        // Mutations in one scope run in order, so the last tap wins.
        scope: { id: 'profileSettings' },
        mutationFn: (value) => updateSettings({ [name]: value }),
        onSuccess: (updatedUser) => queryClient.setQueryData(queryKeys.me(), updatedUser),
        onError: (error) => showToast(`Your setting was not saved. ${error.message}`),
    });
    return [mutation.isPending ? mutation.variables : user[name], (value) => mutation.mutate(value)];
}
