import { useIosAnnouncement } from '../hooks/useIosAnnouncement';
import { Banner } from './Banner';

/** A Banner for a failed action, which screen readers announce. Renders nothing without a `message`. */
export function ErrorBanner({ message, ...bannerProps }) {
    useIosAnnouncement(message);

    if (!message) {
        return null;
    }
    return (
        <Banner role="alert" aria-live="polite" tone="danger" icon="alert-circle" message={message} {...bannerProps} />
    );
}
