// `day` and `endDay` are working-day offsets from today. `hours` are the hours of the day at the start and the end.
const COUNCIL_DAYS = [-119, -99, -79, -59, -39, -19, 21];

export const EVENTS = [
    ...COUNCIL_DAYS.map((day) => ({ title: 'Faculty council', location: 'Main hall', day, hours: [10, 12] })),
    { title: 'Welcome week', location: 'Campus', day: -70, endDay: -66, hours: [9, 16] },
    { title: 'Graduation ceremony', location: 'Main hall', day: -32, hours: [14, 17], important: true },
    { title: 'First aid course', location: 'Sports centre', day: -8, hours: [9, 13] },
    { title: 'Research colloquium', location: 'Lecture theatre 2', day: -3, hours: [16, 17.5] },
    { title: 'Lunchtime lecture', location: 'Library foyer', day: 0, hours: [12.5, 13.5] },
    { title: 'Faculty council', location: 'Main hall', day: 1, hours: [10, 12], important: true },
    { title: 'Grant writing workshop', location: 'North wing, room 214', day: 4, hours: [13, 16] },
    { title: 'Open day', location: 'Campus', day: 9, hours: [9, 16], important: true },
    { title: 'Accreditation visit', location: 'Senate room', day: 13, endDay: 15, hours: [9, 15], important: true },
    { title: 'Staff concert', location: 'Student house', day: 27, hours: [18, 20] },
];
