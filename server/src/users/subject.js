import { defineUserModels } from './models.js';

export const usersSubject = { defineModels: defineUserModels };
