// Generates six months of task scripts. Actions that fall after now are not run, which leaves recent tasks open.
import { TREND_LENGTH } from '@countersign/domain/stats/constants.js';
import { ABSENCE, DEACTIVATION, PEOPLE } from './people.js';
import { createRandom } from './random.js';
import {
    APPROVAL_COMMENTS,
    CONVERSATIONS,
    EXTENSION_REASONS,
    REJECTION_COMMENTS,
    TASK_CATALOGS,
} from './taskCatalogs.js';
import { HOURS_PER_DAY, HOURS_PER_WEEK } from './workingTime.js';

// With this seed, each demo login has an approved task in every week of the trend. seed.test.js checks that.
const RANDOM_SEED = 67;
const WEEK_COUNT = 26;
// The ranking needs three tasks a person in its period, so everyone has more tasks in these last weeks.
const RANKED_WEEK_COUNT = 2;
// Tasks a week for each demo login: `trend` in the weeks that the weekly chart shows, and `earlier` before them.
const MANAGER_TASK_RANGES = { trend: [2, 4], earlier: [0, 2] };
const LOGIN_TASK_RANGES = {
    lena: { trend: [3, 6], earlier: [2, 4] },
    maria: MANAGER_TASK_RANGES,
    daniel: MANAGER_TASK_RANGES,
    helen: MANAGER_TASK_RANGES,
};
const SECOND_APPROVERS = ['daniel', 'maria', 'helen', 'rahul'];

function pickTaskCount(random, { username }, weeksAgo) {
    const isRecent = weeksAgo <= TREND_LENGTH;
    if (isRecent && [DEACTIVATION.username, ABSENCE.username].includes(username)) {
        return 0;
    }
    if (username in LOGIN_TASK_RANGES) {
        const { trend, earlier } = LOGIN_TASK_RANGES[username];
        return random.pickInteger(...(isRecent ? trend : earlier));
    }
    return weeksAgo <= RANKED_WEEK_COUNT ? random.pickInteger(1, 3) : Number(random.pickBoolean(0.15));
}

/** Heads assign to their staff, one administrator to the heads, and the administrators to each other. */
function getCreator({ username, role, department }) {
    if (role === 'staff') {
        return department.members[0].username;
    }
    return username === 'helen' ? 'johan' : 'helen';
}

function pickApprovers(random, creator, assignee) {
    const candidates = SECOND_APPROVERS.filter((username) => ![creator, assignee].includes(username));
    return random.pickBoolean(0.35) ? [creator, random.pickItem(candidates)] : [creator];
}

/** Each action has a `delay`: the working hours since the action before it. */
function planWork(random, { steps, deadlineDay }, workHours) {
    const actions = [{ type: 'start', delay: workHours * 0.3 }];
    if (random.pickBoolean(0.1)) {
        const { question, answer } = random.pickItem(CONVERSATIONS);
        actions.push({ type: 'ask', text: question, delay: 0.4 }, { type: 'answer', text: answer, delay: 0.7 });
    }
    if (random.pickBoolean(0.06)) {
        const reason = random.pickItem(EXTENSION_REASONS);
        actions.push(
            { type: 'requestExtension', deadlineDay: deadlineDay + 2, reason, delay: 0.5 },
            { type: random.pickBoolean(0.75) ? 'grantExtension' : 'declineExtension', delay: 1.2 },
        );
    }
    return [...actions, ...steps.map(() => ({ type: 'tick', delay: (workHours * 0.4) / steps.length }))];
}

function planSubmission(fileName, delay) {
    return [
        { type: 'upload', fileName, delay },
        { type: 'submit', delay: 0.05 },
    ];
}

function planApprovals(random, approvers) {
    return approvers.map(() => ({
        type: 'approve',
        comment: random.pickBoolean(0.3) ? random.pickItem(APPROVAL_COMMENTS) : null,
        delay: random.pickNumber(0.5, 7),
    }));
}

function planActions(random, script, allowedHours) {
    if (random.pickBoolean(0.04)) {
        return [{ type: 'cancel', delay: allowedHours / 3 }];
    }
    const workHours = allowedHours * random.pickNumber(0.15, 1.15);
    const baseName = script.title.toLowerCase().replaceAll(' ', '-');
    const actions = [...planWork(random, script, workHours), ...planSubmission(`${baseName}.pdf`, workHours * 0.3)];
    if (random.pickBoolean(0.12)) {
        actions.push(
            ...planApprovals(random, script.approvers.slice(1)),
            { type: 'reject', comment: random.pickItem(REJECTION_COMMENTS), delay: random.pickNumber(1, 6) },
            { type: 'start', delay: random.pickNumber(1, 6) },
            ...planSubmission(`${baseName}-v2.pdf`, random.pickNumber(1, 4)),
        );
    }
    return [...actions, ...planApprovals(random, script.approvers)];
}

function buildScript(random, { template, person, createdHour }) {
    const creator = getCreator(person);
    const allowedDays = random.pickInteger(2, 5);
    const script = {
        ...template,
        priority: random.pickItem(['low', 'normal', 'normal', 'normal', 'normal', 'high']),
        creator,
        assignees: [person.username],
        approvers: pickApprovers(random, creator, person.username),
        deadlineDay: Math.floor(createdHour / HOURS_PER_DAY) + allowedDays,
    };
    let hour = createdHour;
    const actions = [{ type: 'create', hour }];
    for (const { delay, ...action } of planActions(random, script, allowedDays * HOURS_PER_DAY)) {
        hour += delay;
        actions.push({ ...action, hour });
    }
    return { ...script, actions: actions.filter((action) => action.hour < 0) };
}

/** Returns a function that cycles through a shuffled catalog, so that a title recurs as late as possible. */
function createTemplatePicker(random) {
    const queues = new Map(Object.entries(TASK_CATALOGS).map(([name, items]) => [name, random.shuffleItems(items)]));
    return ({ role, department }) => {
        const queue = queues.get(role === 'staff' ? department.catalog : 'leadership');
        const template = queue.shift();
        queue.push(template);
        return template;
    };
}

function isCreatedDuringAbsence({ creator, actions }) {
    return creator === ABSENCE.username && actions[0].hour > ABSENCE.hour;
}

export function generateHistory() {
    const random = createRandom(RANDOM_SEED);
    const pickTemplate = createTemplatePicker(random);
    const scripts = [];
    for (let weeksAgo = WEEK_COUNT; weeksAgo > 0; weeksAgo--) {
        for (const person of PEOPLE) {
            const taskCount = pickTaskCount(random, person, weeksAgo);
            for (let index = 0; index < taskCount; index++) {
                const weekFraction = random.pickNumber(index, index + 1) / taskCount;
                const createdHour = (weekFraction - weeksAgo) * HOURS_PER_WEEK;
                scripts.push(buildScript(random, { template: pickTemplate(person), person, createdHour }));
            }
        }
    }
    return scripts.filter((script) => !isCreatedDuringAbsence(script));
}
