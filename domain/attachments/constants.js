export const MAX_FILE_SIZE_MB = 20;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;
export const MAX_FILE_NAME_LENGTH = 255;
export const THUMBNAIL_SIZES = ['small', 'large'];
