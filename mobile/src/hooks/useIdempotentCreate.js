import { useRef } from 'react';
import { useIdempotencyKey } from './useIdempotencyKey';

/**
 * Returns `saveRecord(values)` for a form of scalar fields. After a lost response, `createRecord(values, key)` returns
 * the record as the earlier attempt stored it, so fields edited since then go to `updateRecord(id, changes)`.
 */
export function useIdempotentCreate(createRecord, updateRecord) {
    const idempotencyKey = useIdempotencyKey();
    const hasAttemptedRef = useRef(false);

    return async function saveRecord(values) {
        const isRetry = hasAttemptedRef.current;
        hasAttemptedRef.current = true;
        const record = await createRecord(values, idempotencyKey);
        const changes = Object.entries(values).filter(([name, value]) => record[name] !== value);
        return isRetry && changes.length > 0 ? updateRecord(record.id, Object.fromEntries(changes)) : record;
    };
}
