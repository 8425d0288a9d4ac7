export const statsSubject = {};
