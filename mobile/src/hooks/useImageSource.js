import { matchQuery, useQuery } from '@tanstack/react-query';

import { downloadBytes } from '../api/files';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { createImageUri, releaseImageUri } from '../utils/deviceFiles';

const IMAGE_GC_TIME_MS = 10 * 60 * 1000;

queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'removed' && query.state.data && matchQuery({ queryKey: queryKeys.image() }, query)) {
        releaseImageUri(query.state.data.uri);
    }
});

/**
 * Downloads the image at the API path `url` (null skips it) and returns a `source` for <Image>.
 * <Image> itself cannot refresh an expired token, and sends no headers in a browser.
 */
export function useImageSource(url) {
    const { data, error, isLoading, refetch } = useQuery({
        queryKey: queryKeys.image(url),
        queryFn: async ({ signal }) => ({ uri: createImageUri(await downloadBytes(url, { signal })) }),
        enabled: Boolean(url),
        staleTime: 'static',
        gcTime: IMAGE_GC_TIME_MS,
    });
    return { source: data, error, isLoading, refetch };
}
