import { useCallback, useState } from 'react';

import { createRandomId } from '../utils/randomId';

/**
 * Returns a key that stays the same across retries of one submission, so a retry after a lost response creates no
 * duplicate. Call `renewIdempotencyKey` after a success.
 */
export function useIdempotencyKey() {
    const [idempotencyKey, setIdempotencyKey] = useState(createRandomId);
    const renewIdempotencyKey = useCallback(() => setIdempotencyKey(createRandomId()), []);
    return { idempotencyKey, renewIdempotencyKey };
}
