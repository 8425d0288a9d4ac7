import { statsRoutes } from './routes.js';

export const statsSubject = { routes: statsRoutes };
