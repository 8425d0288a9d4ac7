import * as z from 'zod';
import { ROLES } from '../roles.js';
import { booleanQuerySchema } from '../schemas.js';

export const IMPORT_LIMITS = { maxRowCount: 10_000, maxFileSizeBytes: 5 * 1024 * 1024 };
export const IMPORT_OUTCOMES = ['new', 'existing', 'invalid'];

/** The headings that each column may have. The first is the one that templates and messages use. */
export const IMPORT_HEADINGS = {
    fullName: ['Name', 'Full name'],
    email: ['Email', 'Email address'],
    role: ['Role'],
    departmentName: ['Department', 'Department name', 'Dept'],
};

export const IMPORT_REFUSALS = {
    missingFile: { kind: 'invalid', code: 'file_missing', message: 'Choose one CSV file.' },
    fileTooLarge: {
        kind: 'tooLarge',
        code: 'file_too_large',
        message: 'This file is larger than 5 MB. Split it into smaller files.',
    },
    tooManyRows: {
        kind: 'tooLarge',
        code: 'too_many_rows',
        message: 'This file has more than 10,000 rows. Split it into smaller files.',
    },
    notUtf8: {
        kind: 'invalid',
        code: 'not_utf8',
        message: 'This file is not UTF-8 text. In your spreadsheet, save it as "CSV UTF-8" and choose it again.',
    },
    noRows: { kind: 'invalid', code: 'no_rows', message: 'This file lists no people.' },
};

export const importQuerySchema = z.object({ createDepartments: booleanQuerySchema.default(false) });

const importRowSchema = z.object({
    /** As a spreadsheet numbers it. */
    rowNumber: z.int(),
    fullName: z.string(),
    email: z.string(),
    role: z.enum(ROLES).nullable(),
    departmentName: z.string().nullable(),
    outcome: z.enum(IMPORT_OUTCOMES),
    problems: z.array(z.string()),
});

export const importPlanSchema = z.object({
    rows: z.array(importRowSchema),
    counts: z.record(z.enum(IMPORT_OUTCOMES), z.int()),
    /** The departments that `createDepartments` creates. */
    unknownDepartmentNames: z.array(z.string()),
});

export const importResultSchema = importPlanSchema.pick({ counts: true });
