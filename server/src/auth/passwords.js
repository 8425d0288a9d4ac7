import { hash } from '@node-rs/argon2';

export function hashPassword(password) {
    return hash(password);
}
