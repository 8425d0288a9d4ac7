import { defineDepartmentModels } from './models.js';
import { departmentRoutes } from './routes.js';

export const departmentsSubject = { defineModels: defineDepartmentModels, routes: departmentRoutes };
