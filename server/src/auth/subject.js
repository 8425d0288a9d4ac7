import { defineAuthModels } from './models.js';

export const authSubject = { defineModels: defineAuthModels };
