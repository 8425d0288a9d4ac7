export const calendarSubject = {};
