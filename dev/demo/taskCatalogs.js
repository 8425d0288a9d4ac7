/** One template a subject, with the subject in place of `*` in `titlePattern`. */
function createTemplates(titlePattern, subjects, description, steps = []) {
    return subjects.map((subject) => ({ title: titlePattern.replace('*', subject), description, steps }));
}

function createTeachingTemplates(courses) {
    return [
        ...createTemplates('* exam paper', courses, 'Two hours, with model answers for the second marker.', [
            'Draft the questions',
            'Write the model answers',
        ]),
        ...createTemplates('* grade sheet', courses, 'Final grades, ready for the examination board.', [
            'Enter the marks',
            'Check the borderline cases',
        ]),
        ...createTemplates('* reading list', courses, 'Mark the titles that the library needs to order.'),
        ...createTemplates('* feedback', courses, 'Sum up the student survey, and say what we will change.', [
            'Write a one-page response',
        ]),
        ...createTemplates('* tutor rota', courses, 'Every group needs a tutor and a room.'),
        ...createTemplates('* handbook', courses, 'Bring the dates and the assessment rules up to date.', [
            'Revise the text',
            'Check the links',
        ]),
    ];
}

const PHYSICS_COURSES = [
    'Mechanics',
    'Optics',
    'Astrophysics',
    'Thermodynamics',
    'Quantum Theory',
    'Electronics',
    'Relativity',
    'Biophysics',
    'Acoustics',
];
const LABORATORIES = ['Laser lab', 'Clean room', 'Observatory', 'Teaching lab', 'Workshop'];
const FACULTIES = ['Science', 'Humanities', 'Engineering', 'Law', 'Medicine'];
const BUILDINGS = ['Main hall', 'North wing', 'Sports centre', 'Student house'];
const COMMITTEES = ['Senate', 'Faculty council', 'Ethics board', 'Staff council'];
const POLICY_AREAS = [
    'Teaching',
    'Research',
    'Hiring',
    'Equality',
    'Travel',
    'Outreach',
    'Training',
    'Data protection',
];

export const TASK_CATALOGS = {
    physics: [
        ...createTeachingTemplates(PHYSICS_COURSES),
        ...createTemplates('* risk review', LABORATORIES, 'Use the form from the safety office.', [
            'Inspect the room',
            'List hazards and measures',
        ]),
        ...createTemplates('* supply order', LABORATORIES, 'Orders above €1,000 need three quotes.', [
            'Compare the quotes',
        ]),
    ],
    languages: createTeachingTemplates(['French B2', 'Japanese A1', 'Arabic A2', 'Translation', 'Phonetics']),
    registry: [
        ...createTemplates('* enrolment figures', FACULTIES, 'By programme and year of study.', ['Export the records']),
        ...createTemplates('* degree certificates', FACULTIES, 'Check every name against the passport copy.', [
            'Check the names',
            'Order the print run',
        ]),
        ...createTemplates('* scholarship shortlist', FACULTIES, 'Rank the applicants by the published criteria.'),
        ...createTemplates('* room allocation', FACULTIES, 'Step-free rooms go first to the groups that need them.'),
    ],
    library: [
        ...createTemplates('* journal renewals', FACULTIES, 'Propose cancelling titles with under 50 downloads.', [
            'Pull the usage figures',
            'Ask the faculty',
        ]),
        ...createTemplates('* shelf check', FACULTIES, 'List missing and damaged volumes.', ['Scan the shelves']),
        ...createTemplates('* subject guide', FACULTIES, 'Add the new databases and remove dead links.'),
    ],
    finance: [
        ...createTemplates('* spending report', FACULTIES, 'Explain every line that is over budget by 5% or more.', [
            'Reconcile the accounts',
            'Comment on the variances',
        ]),
        ...createTemplates('* travel claims', FACULTIES, 'Return claims that have no receipts.'),
        ...createTemplates('* fire inspection', BUILDINGS, 'Doors, alarms and extinguishers.', ['Walk every floor']),
        ...createTemplates('* energy audit', BUILDINGS, 'Compare the meter readings with last year.'),
    ],
    office: [
        ...createTemplates('* minutes', COMMITTEES, 'Decisions and owners only, two pages at most.', [
            'Agree the wording with the chair',
        ]),
        ...createTemplates('* agenda', COMMITTEES, 'Papers go out a week before the meeting.'),
    ],
    leadership: [
        ...createTemplates('* budget request', POLICY_AREAS, 'Three scenarios, each with what we would give up.', [
            'Collect the estimates',
            'Write the justification',
        ]),
        ...createTemplates('* policy review', POLICY_AREAS, 'Mark what has to change before the senate votes.'),
        ...createTemplates('* progress report', POLICY_AREAS, 'Two pages for the university board.', [
            'Update the figures',
        ]),
    ],
};

export const APPROVAL_COMMENTS = ['Figures check out.', 'Clear and complete, thank you.', 'Good to go.', 'Agreed.'];

export const REJECTION_COMMENTS = [
    'Need signature on page 2.',
    'The totals in the second table do not add up.',
    "This is last year's template. Please use the current one.",
    'Please add the source of each figure.',
];

export const EXTENSION_REASONS = [
    'I am still waiting for figures from another office.',
    'I am covering for a colleague who is ill.',
    'The records system was down for a day.',
];

export const CONVERSATIONS = [
    { question: 'Is the short form enough this time?', answer: 'Yes, the short form is fine.' },
    { question: "Should I include last year's numbers?", answer: 'Please do, in a separate column.' },
    { question: 'Who else needs a copy?', answer: 'Only the approvers. I will pass it on.' },
];
