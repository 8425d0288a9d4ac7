export const CALENDAR_REFUSALS = {
    eventNotFound: { kind: 'notFound', code: 'event_not_found', message: 'This event is no longer on the calendar.' },
    linkNotFound: { kind: 'notFound', code: 'calendar_link_not_found', message: 'This calendar link no longer works.' },
};
