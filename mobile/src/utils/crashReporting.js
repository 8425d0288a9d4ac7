import { selectSignedInUserId, useSessionStore } from '../api/sessionStore';
import { SENTRY_DSN } from '../constants/config';

/** Activation links carry an email address and a code in the page URL, which the browser SDK puts in `request`. */
export function removePersonalData({ request, extra, user, contexts, ...event }) {
    const { name, ...device } = contexts?.device ?? {};
    return { ...event, contexts: { ...contexts, device }, user: user?.id ? { id: user.id } : undefined };
}

/** Starts Sentry if a DSN is configured. The dynamic import keeps the SDK out of the web build's first load. */
export async function startCrashReporting() {
    if (!SENTRY_DSN) {
        return;
    }
    const Sentry = await import('@sentry/react-native');
    Sentry.init({
        dsn: SENTRY_DSN,
        sendDefaultPii: false,
        // Breadcrumbs record search terms in URLs and names in control labels.
        maxBreadcrumbs: 0,
        beforeSend: removePersonalData,
    });

    const attachUser = (sessionState) => {
        const id = selectSignedInUserId(sessionState);
        Sentry.setUser(id ? { id } : null);
    };
    attachUser(useSessionStore.getState());
    useSessionStore.subscribe(attachUser);
}

/** Reports an error that an error boundary caught, which Sentry's global handler does not receive. */
export async function reportError(error) {
    if (SENTRY_DSN) {
        const Sentry = await import('@sentry/react-native');
        Sentry.captureException(error);
    }
}
