import { v7 } from 'uuid';

/** Time-ordered ids keep new rows together in each index. */
export function createId() {
    return v7();
}
