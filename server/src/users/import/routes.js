import { importPlanSchema, importQuerySchema, importResultSchema } from '@countersign/domain/people/importSchemas.js';
import * as z from 'zod';
import { importUsers, previewImport } from './commands.js';
import { readUploadedRecords } from './upload.js';

const formSchema = z.object({ file: z.string().meta({ format: 'binary' }) });

export const importRoutes = [
    {
        method: 'post',
        path: '/users/import/preview',
        summary: 'Check a CSV file of users without changing anything',
        access: 'admin',
        query: importQuerySchema,
        multipart: formSchema,
        response: importPlanSchema,
        handle: async (context, { query, request, response }) =>
            previewImport(context, { ...query, records: await readUploadedRecords(request, response) }),
    },
    {
        method: 'post',
        path: '/users/import',
        summary: 'Invite the new, valid rows of a CSV file',
        access: 'admin',
        query: importQuerySchema,
        multipart: formSchema,
        response: importResultSchema,
        handle: async (context, { query, request, response }) =>
            importUsers(context, { ...query, records: await readUploadedRecords(request, response) }),
    },
];
