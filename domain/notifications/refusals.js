export const NOTIFICATION_REFUSALS = {
    notFound: { kind: 'notFound', code: 'notification_not_found', message: 'This notification is no longer there.' },
};
