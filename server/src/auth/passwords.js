import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in whether they send an accented letter as one code point or two. */
function normalizePassword(password) {
    return password.normalize('NFC');
}

export function hashPassword(password) {
    return hash(normalizePassword(password));
}

/** Takes as long without a `passwordHash`, so that the response time doesn't show who has an account. */
export async function verifyPassword(passwordHash, password) {
    if (!passwordHash) {
        await hashPassword(password);
        return false;
    }
    return verify(passwordHash, normalizePassword(password));
}
