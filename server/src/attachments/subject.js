import { defineAttachmentModels } from './models.js';

export const attachmentsSubject = { defineModels: defineAttachmentModels };
