import { useState } from 'react';
import { createRandomId } from '../utils/randomId';

/** A key that stays the same while the form is mounted, so that a retry after a lost response creates no duplicate. */
export function useIdempotencyKey() {
    const [idempotencyKey] = useState(createRandomId);
    return idempotencyKey;
}
