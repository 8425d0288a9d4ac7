import { sendCodeMail, sendDueCodeMails } from './codeDelivery.js';
import { deleteExpiredCodes } from './codes.js';
import { defineAuthModels } from './models.js';
import { createRateLimits, deleteExpiredRateLimits } from './rateLimits.js';
import { authRoutes } from './routes.js';
import { deleteExpiredSessions } from './sessions.js';

export const authSubject = {
    defineModels: defineAuthModels,
    createServices: ({ database }) => ({ rateLimits: createRateLimits(database.sequelize) }),
    routes: authRoutes,
    jobs: { sendCodeMail },
    sweeps: { sendDueCodeMails, deleteExpiredCodes, deleteExpiredRateLimits, deleteExpiredSessions },
};
