import { createTextSchema } from '../schemas.js';
import { foldCase } from '../text.js';

export const MAX_NAME_LENGTH = 120;
/** The id and the base64url search name of the first row of a page. */
export const NAME_CURSOR_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\.[\w-]*$/;

const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;
const CONTROL_CHARACTER = /\p{Cc}/u;

export function normalizeName(text) {
    return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function createNameSchema(label) {
    return createTextSchema(label, { min: 1, max: MAX_NAME_LENGTH })
        .overwrite(normalizeName)
        .refine((name) => !CONTROL_CHARACTER.test(name), `${label} contains an invisible control character.`);
}

/** The form in which names are searched and sorted: without case or accents, so that "muller" finds "Müller". */
export function getSearchName(name) {
    return foldCase(normalizeName(name)).normalize('NFD').replace(COMBINING_DIACRITICS, '').normalize('NFC');
}
