import { describe, expect, test } from 'vitest';
import { checkPickedFile } from './guards.js';

const PDF_FILE = { fileName: 'report.pdf', mimeType: 'application/pdf', sizeBytes: 1000 };

describe('checkPickedFile', () => {
    test.for([
        ['exactly 20 MB', { sizeBytes: 20 * 1024 * 1024 }],
        ['an upper-case extension with no claimed type', { fileName: 'BUDGET.XLSX', mimeType: '' }],
        ['an allowed extension with an unusual claimed type', { fileName: 'letter.rtf', mimeType: 'text/rtf' }],
        ['an allowed claimed type with no extension', { fileName: 'Scan' }],
        ['a file whose type is unknown', { fileName: 'Draft 1.2', mimeType: 'application/octet-stream' }],
    ])('allows %s', ([, overrides]) => {
        expect(checkPickedFile({ ...PDF_FILE, ...overrides })).toBeNull();
    });

    test.for([
        ['one byte more than 20 MB', { sizeBytes: 20 * 1024 * 1024 + 1 }, 'file_too_large'],
        ['an empty file', { sizeBytes: 0 }, 'file_empty'],
        ['an SVG image', { fileName: 'logo.svg', mimeType: 'image/svg+xml' }, 'file_type_not_allowed'],
        ['an archive with no claimed type', { fileName: 'scans.7z', mimeType: undefined }, 'file_type_not_allowed'],
    ])('refuses %s', ([, overrides, expectedCode]) => {
        expect(checkPickedFile({ ...PDF_FILE, ...overrides }).code).toBe(expectedCode);
    });
});
