import { presentTask } from '@countersign/domain/tasks/presentation.js';
import { taskRowSchema } from '@countersign/domain/tasks/responseSchemas.js';
import { countRemainingSteps, isOpen } from '@countersign/domain/tasks/state.js';
import { buildPage } from './store.js';

/** Parsing drops the fields that a list row does not have. */
export function presentTaskRow({ getNow }, task) {
    return taskRowSchema.parse({
        ...presentTask(task, getNow()),
        stepsDone: task.steps.length - countRemainingSteps(task),
        stepsTotal: task.steps.length,
        stagesTotal: task.stages.length,
    });
}

/** Sorts `records` by ascending `getTimestamp(record)`. */
export function sortByTime(records, getTimestamp) {
    return records.toSorted((first, second) => Date.parse(getTimestamp(first)) - Date.parse(getTimestamp(second)));
}

/** Open tasks by earliest deadline, then closed tasks by latest deadline. */
export function sortForList(tasks) {
    const sortedTasks = sortByTime(tasks, ({ deadline }) => deadline);
    return [...sortedTasks.filter(isOpen), ...sortedTasks.filter((task) => !isOpen(task)).reverse()];
}

export function buildTaskPage(context, tasks, pageQuery) {
    const rows = sortForList(tasks).map((task) => presentTaskRow(context, task));
    return buildPage(rows, pageQuery);
}
