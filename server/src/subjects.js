import { attachmentsSubject } from './attachments/subject.js';
import { authSubject } from './auth/subject.js';
import { calendarSubject } from './calendar/subject.js';
import { departmentsSubject } from './departments/subject.js';
import { liveSubject } from './live/subject.js';
import { notificationsSubject } from './notifications/subject.js';
import { statsSubject } from './stats/subject.js';
import { tasksSubject } from './tasks/subject.js';
import { usersSubject } from './users/subject.js';

/**
 * A subject may export:
 * - `defineModels(sequelize)`
 * - `createServices(context)`: properties to add to the context
 * - `routes`: see http/router.js
 * - `jobs`: `{ name: (context, payload) => {} }`, queued with `enqueueJob`
 * - `sweeps`: `{ name: (context, { signal }) => {} }`, idempotent functions that run periodically
 *
 * `liveSubject` is first so that /events/stream is matched before /events/:id.
 */
export const SUBJECTS = [
    liveSubject,
    tasksSubject,
    attachmentsSubject,
    notificationsSubject,
    calendarSubject,
    statsSubject,
    authSubject,
    usersSubject,
    departmentsSubject,
];
