import { getRandomBytes } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

/** Returns a UUID v4. expo-crypto's randomUUID is unavailable in a browser on plain HTTP. */
export function createRandomId() {
    return createUuid({ random: getRandomBytes(16) });
}
