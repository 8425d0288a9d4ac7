import * as z from 'zod';
import { createTextSchema } from '../schemas.js';
import { ATTACHMENT_KINDS } from '../tasks/constants.js';
import { MAX_FILE_NAME_LENGTH, THUMBNAIL_SIZES } from './constants.js';
import { sanitizeFileName } from './fileNames.js';

/**
 * The text fields of an upload. `fileName` defaults to the name of the `file` part; phones send it as a field,
 * because React Native percent-encodes the name of a part.
 */
export const uploadFieldsSchema = z.object({
    kind: z.enum(ATTACHMENT_KINDS, 'Say whether the file is a result or a reference.'),
    fileName: z
        .string('The file name must be text.')
        .overwrite(sanitizeFileName)
        .pipe(createTextSchema('The file name', { min: 1, max: MAX_FILE_NAME_LENGTH })),
});

export const uploadFormSchema = uploadFieldsSchema
    .partial({ fileName: true })
    .extend({ file: z.string().meta({ format: 'binary' }) });

export const thumbnailQuerySchema = z.object({ size: z.enum(THUMBNAIL_SIZES).default('small') });
