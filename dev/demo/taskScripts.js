/**
 * A task script is `{ title, description, priority?, creator, assignees, approvers, steps, deadlineDay, actions }`,
 * with people as usernames. An action is `{ type, hour }` and the parameters of its runner below.
 */
import { writeFile } from 'node:fs/promises';
import { parseInput } from '@countersign/domain/schemas.js';
import { addComment } from '@countersign/domain/tasks/comments.js';
import { decideExtension, requestExtension } from '@countersign/domain/tasks/deadlines.js';
import { decideStage } from '@countersign/domain/tasks/decisions.js';
import { createTaskSchema } from '@countersign/domain/tasks/inputSchemas.js';
import { cancelTask, startTask, submitTask, tickStep } from '@countersign/domain/tasks/lifecycle.js';
import { getCurrentStage } from '@countersign/domain/tasks/state.js';
import { createAttachment } from '@countersign/server/src/attachments/commands.js';
import { createTask, runTaskAction } from '@countersign/server/src/tasks/commands.js';
import { loadTask } from '@countersign/server/src/tasks/loading.js';
import { renderFile } from './files.js';

function createActionRunners({ context, users, workingTime }, script) {
    const creator = users[script.creator];
    const assignee = users[script.assignees[0]];
    let task;

    async function runAction(actor, action, input) {
        task = await runTaskAction(context, { taskId: task.id, actor, action, input });
    }

    async function runCreation() {
        const input = parseInput(createTaskSchema, {
            ...script,
            deadline: workingTime.resolveDay(script.deadlineDay),
            assigneeIds: script.assignees.map((username) => users[username].id),
            approverIds: script.approvers.map((username) => users[username].id),
            steps: script.steps.map((text) => ({ text })),
        });
        task = await createTask(context, { actor: creator, input });
    }

    function runUpload(actor, kind, fileName) {
        async function receiveFile({ filePath }) {
            await writeFile(filePath, await renderFile(fileName, script));
            return { kind, fileName };
        }
        return createAttachment(context, { taskId: task.id, actor, receiveFile });
    }

    async function runDecision(decision, comment) {
        // Away cover may have passed the stage to a deputy since the last action.
        task = await loadTask(context, task.id);
        const { id: stageId, approverId } = getCurrentStage(task);
        const approver = Object.values(users).find(({ id }) => id === approverId);
        return runAction(approver, decideStage, { stageId, decision, comment, version: task.version });
    }

    function runExtensionDecision(decision) {
        return runAction(creator, decideExtension, { requestId: task.extensionRequest.id, decision });
    }

    return {
        create: runCreation,
        start: () => runAction(assignee, startTask),
        tick: () => runAction(assignee, tickStep, { stepId: task.steps.find(({ done }) => !done).id, done: true }),
        untick: () => runAction(assignee, tickStep, { stepId: task.steps.at(-1).id, done: false }),
        upload: ({ fileName }) => runUpload(assignee, 'result', fileName),
        addReference: ({ fileName }) => runUpload(creator, 'reference', fileName),
        submit: () => runAction(assignee, submitTask),
        approve: ({ comment }) => runDecision('approved', comment),
        reject: ({ comment }) => runDecision('rejected', comment),
        cancel: () => runAction(creator, cancelTask),
        ask: ({ text }) => runAction(assignee, addComment, { text }),
        answer: ({ text }) => runAction(creator, addComment, { text }),
        requestExtension: ({ deadlineDay, reason }) =>
            runAction(assignee, requestExtension, { deadline: workingTime.resolveDay(deadlineDay), reason }),
        grantExtension: () => runExtensionDecision('granted'),
        declineExtension: () => runExtensionDecision('declined'),
    };
}

/** Returns one `{ at, run }` for each action of `script`. They must run in order. */
export function scheduleTaskScript(demo, script) {
    const runners = createActionRunners(demo, script);
    return script.actions.map((action) => ({
        at: action.at ?? demo.workingTime.resolveHour(action.hour),
        run: () => runners[action.type](action),
    }));
}
