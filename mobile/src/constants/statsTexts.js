import { DUE_SOON_DAY_COUNT, MIN_RANKED_TASK_COUNT } from '@countersign/domain/stats/constants.js';

/** The `label` and `explanation` of each figure whose tasks can be listed. */
export const FIGURE_TEXTS = {
    assigned: { label: 'Assigned', explanation: 'All tasks assigned in the period. Cancelled tasks are left out.' },
    approved: { label: 'Approved', explanation: "The period's tasks that have passed their last approval stage." },
    onTime: { label: 'Approved on time', explanation: 'Tasks whose final approval came by the deadline.' },
    late: { label: 'Approved late', explanation: 'Tasks whose final approval came after the deadline.' },
    lateSubmittedInTime: {
        label: 'Late, but submitted in time',
        explanation:
            'The approved work was submitted by the deadline. The task became late while it waited for approval.',
    },
    firstRound: { label: 'Approved in the first round', explanation: 'Approved tasks that were never rejected.' },
    overdue: {
        label: 'Overdue',
        explanation: 'Tasks that are past their deadline and not yet approved, including those awaiting approval.',
    },
    notYetDue: { label: 'Not yet due', explanation: 'Tasks that are not yet approved and can still be on time.' },
    dueSoon: {
        label: `Due in ${DUE_SOON_DAY_COUNT} days`,
        explanation: `Tasks that are not yet approved, with a deadline in the next ${DUE_SOON_DAY_COUNT} days.`,
    },
    workload: { label: 'Open', explanation: 'Tasks that still need work: assigned, in progress or rejected.' },
    submitted: { label: 'Awaiting approval', explanation: 'Submitted tasks that are now with an approver.' },
    decided: { label: 'Tasks decided', explanation: 'Tasks that the approver approved or rejected in the period.' },
    awaitingDecision: { label: 'Waiting now', explanation: "Tasks that are waiting for the approver's decision." },
    received: {
        label: 'Approval waits',
        explanation:
            'Tasks that the approver decided in the period. If the period includes today, tasks that are still waiting count too.',
    },
};

/** Everything that an explanation sheet can list: the figures, and the values derived from them. */
export const TOPIC_TEXTS = {
    ...FIGURE_TEXTS,
    period: {
        label: 'Which tasks count',
        explanation:
            'A task counts in the period in which it was assigned, even if it is finished later. Cancelled tasks never count.',
    },
    completion: { label: 'Completion', explanation: "The share of the period's tasks that are approved." },
    onTimeShare: {
        label: 'On time',
        explanation: 'The share of the approved tasks whose final approval came by the deadline.',
    },
    change: {
        label: 'Up and down',
        explanation: 'The difference from the period before, in percentage points. From 75% to 83% is up 8 points.',
    },
    gap: {
        label: 'Gaps in the line',
        explanation: 'A period with no approved tasks has no share, so it is left blank.',
    },
    workingTime: {
        label: 'Working',
        explanation: 'The time from starting a task to its final approval, without the time spent with approvers.',
    },
    waitingTime: { label: 'Waiting for approval', explanation: 'The time a task spent with approvers, in all rounds.' },
    typicalTime: {
        label: 'Typical time',
        explanation: "The median: half took less time and half took more, so one unusual task doesn't distort it.",
    },
    decisionTime: {
        label: 'Time to decide',
        explanation: "From the moment a task reaches the approver to their decision. Earlier stages don't count.",
    },
    sharedTask: {
        label: 'Shared tasks',
        explanation: 'A shared task counts once for each assignee, and once in a total.',
    },
    department: {
        label: 'Departments',
        explanation: "A task counts for its first assignee's department, so the departments add up to the total.",
    },
    score: { label: 'Score', explanation: 'The number of approved tasks, multiplied by the exact on-time share.' },
    tie: { label: 'Equal scores', explanation: 'Fewer overdue tasks of the period come first, then the name decides.' },
    eligibility: {
        label: 'Who is ranked',
        explanation: `Active people who were assigned at least ${MIN_RANKED_TASK_COUNT} tasks in the period.`,
    },
};

export const PERIOD_LABELS = { week: 'Week', month: 'Month' };
