import {
    createDepartmentSchema,
    departmentListQuerySchema,
    departmentResponseSchema,
    updateDepartmentSchema,
} from '@countersign/domain/people/departmentSchemas.js';
import { createPageSchema } from '@countersign/domain/schemas.js';
import { createDepartment, deleteDepartment, updateDepartment } from './commands.js';
import { listDepartments } from './queries.js';

export const departmentRoutes = [
    {
        method: 'get',
        path: '/departments',
        summary: 'List departments by name',
        access: 'manager',
        query: departmentListQuerySchema,
        response: createPageSchema(departmentResponseSchema),
        handle: (context, { query }) => listDepartments(context, query),
    },
    {
        method: 'post',
        path: '/departments',
        summary: 'Create a department',
        access: 'admin',
        body: createDepartmentSchema,
        status: 201,
        response: departmentResponseSchema,
        handle: (context, { body }) => createDepartment(context, { input: body }),
    },
    {
        method: 'patch',
        path: '/departments/:id',
        summary: 'Rename a department or set its head',
        access: 'admin',
        body: updateDepartmentSchema,
        response: departmentResponseSchema,
        handle: (context, { params, body }) => updateDepartment(context, { departmentId: params.id, input: body }),
    },
    {
        method: 'delete',
        path: '/departments/:id',
        summary: 'Delete a department that has no members',
        access: 'admin',
        handle: (context, { params }) => deleteDepartment(context, params.id),
    },
];
