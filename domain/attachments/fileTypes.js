const OPEN_XML = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';

function defineFileTypes(category, extensionsByMimeType) {
    return Object.entries(extensionsByMimeType).map(([mimeType, extensions]) => ({ category, mimeType, extensions }));
}

/** Every type that may be uploaded, as `{ category, mimeType, extensions }`. The first extension is the usual one. */
export const FILE_TYPES = [
    ...defineFileTypes('image', {
        'image/jpeg': ['jpg', 'jpeg', 'jfif'],
        'image/png': ['png'],
        'image/apng': ['png', 'apng'],
        'image/gif': ['gif'],
        'image/webp': ['webp'],
        'image/heic': ['heic'],
        'image/heif': ['heif', 'heic'],
        'image/tiff': ['tif', 'tiff'],
        'image/bmp': ['bmp'],
    }),
    ...defineFileTypes('pdf', { 'application/pdf': ['pdf'] }),
    ...defineFileTypes('document', {
        'application/msword': ['doc', 'dot'],
        [`${OPEN_XML}.wordprocessingml.document`]: ['docx'],
        [`${OPEN_XML}.wordprocessingml.template`]: ['dotx'],
        'application/vnd.ms-word.document.macroenabled.12': ['docm'],
        'application/vnd.ms-word.template.macroenabled.12': ['dotm'],
        [`${OPEN_DOCUMENT}.text`]: ['odt'],
        [`${OPEN_DOCUMENT}.text-template`]: ['ott'],
        [`${OPEN_DOCUMENT}.graphics`]: ['odg'],
        'application/rtf': ['rtf'],
    }),
    ...defineFileTypes('spreadsheet', {
        'application/vnd.ms-excel': ['xls', 'xlt'],
        [`${OPEN_XML}.spreadsheetml.sheet`]: ['xlsx'],
        [`${OPEN_XML}.spreadsheetml.template`]: ['xltx'],
        'application/vnd.ms-excel.sheet.macroenabled.12': ['xlsm'],
        'application/vnd.ms-excel.template.macroenabled.12': ['xltm'],
        [`${OPEN_DOCUMENT}.spreadsheet`]: ['ods'],
        [`${OPEN_DOCUMENT}.spreadsheet-template`]: ['ots'],
    }),
    ...defineFileTypes('presentation', {
        'application/vnd.ms-powerpoint': ['ppt', 'pps', 'pot'],
        [`${OPEN_XML}.presentationml.presentation`]: ['pptx'],
        [`${OPEN_XML}.presentationml.slideshow`]: ['ppsx'],
        [`${OPEN_XML}.presentationml.template`]: ['potx'],
        'application/vnd.ms-powerpoint.presentation.macroenabled.12': ['pptm'],
        'application/vnd.ms-powerpoint.slideshow.macroenabled.12': ['ppsm'],
        [`${OPEN_DOCUMENT}.presentation`]: ['odp'],
        [`${OPEN_DOCUMENT}.presentation-template`]: ['otp'],
    }),
];

// The server's image library decodes neither HEIC nor BMP.
const THUMBNAIL_MIME_TYPES = ['image/jpeg', 'image/png', 'image/apng', 'image/gif', 'image/webp', 'image/tiff'];

export function findTypeByMimeType(mimeType) {
    return FILE_TYPES.find((fileType) => fileType.mimeType === mimeType?.toLowerCase()) ?? null;
}

export function findTypeByExtension(extension) {
    return FILE_TYPES.find(({ extensions }) => extensions.includes(extension)) ?? null;
}

export function hasThumbnail({ mimeType }) {
    return THUMBNAIL_MIME_TYPES.includes(mimeType);
}
