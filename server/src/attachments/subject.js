import { createFileStorage } from '../storage/fileStorage.js';
import { deleteFiles, finishAbandonedUploads } from './jobs.js';
import { defineAttachmentModels } from './models.js';
import { attachmentRoutes } from './routes.js';

export const attachmentsSubject = {
    defineModels: defineAttachmentModels,
    createServices: async ({ config }) => ({ storage: await createFileStorage(config.storageDirectory) }),
    routes: attachmentRoutes,
    jobs: { deleteFiles },
    sweeps: { finishAbandonedUploads },
};
