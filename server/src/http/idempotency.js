import { v5 as createNameBasedId } from 'uuid';
import { createId } from '../db/ids.js';

const NAMESPACE = '6f1c9a52-4d0e-4b7a-9c35-8e2f7d41b0a6';

export function getIdempotencyKey(request) {
    return request.get('Idempotency-Key') || null;
}

/**
 * The id of a record that a request creates. With an `idempotencyKey`, a retry derives the same id and so finds the
 * record of the first attempt. `scopeParts` keep different users' and different records' ids apart.
 */
export function deriveRecordId(idempotencyKey, ...scopeParts) {
    return idempotencyKey ? createNameBasedId(JSON.stringify([idempotencyKey, ...scopeParts]), NAMESPACE) : createId();
}
