import { defineDepartmentModels } from './models.js';

export const departmentsSubject = { defineModels: defineDepartmentModels };
