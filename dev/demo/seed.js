import { createContext } from '@countersign/server/src/context.js';
import { FEATURED_TASKS } from './featuredTasks.js';
import { generateHistory } from './history.js';
import { scheduleNotifications } from './notifications.js';
import { createPeople, scheduleEvents, schedulePeopleChanges } from './organization.js';
import { buildSameDayTasks } from './sameDayTasks.js';
import { scheduleTaskScript } from './taskScripts.js';
import { createWorkingTime } from './workingTime.js';

const ACCOUNT_CREATION_DAY = -140;

async function replayHistory(serverContext, now) {
    let replayTime;
    // Uploads stay pending, because their records commit only with the whole seed. The server's sweep of pending
    // uploads then keeps the files, or removes them if the seed was rolled back.
    const storage = { ...serverContext.storage, finishUpload: async () => {} };
    const context = { ...serverContext, storage, getNow: () => replayTime };
    const { timeZone } = context.config;
    const workingTime = createWorkingTime(now, timeZone);
    const users = await createPeople(context, workingTime.resolveDay(ACCOUNT_CREATION_DAY));

    const demo = { context, users, workingTime, now };
    const taskScripts = [...generateHistory(), ...FEATURED_TASKS, ...buildSameDayTasks(now, timeZone)];
    const commands = [
        ...taskScripts.flatMap((script) => scheduleTaskScript(demo, script)),
        ...schedulePeopleChanges(demo),
        ...scheduleEvents(demo),
        ...scheduleNotifications(demo),
    ];
    for (const { at, run } of commands.toSorted((first, second) => Date.parse(first.at) - Date.parse(second.at))) {
        replayTime = at;
        await run();
    }
}

/**
 * Fills a database that has no users with the demo university, in one transaction, by running the server's commands
 * at past times up to `now`. Resolves to whether it seeded.
 */
export async function seedDemoUniversity(config, { now = new Date().toISOString() } = {}) {
    const context = await createContext({ config });
    const { database, models } = context;
    try {
        return await database.runInTransaction(async () => {
            await database.acquireLock('demo-seed');
            if ((await models.User.count()) > 0) {
                return false;
            }
            await replayHistory(context, now);
            return true;
        });
    } finally {
        await database.close();
    }
}
