import { useEffect } from 'react';
import { announceOnIos } from '../utils/feedback';

/** Has VoiceOver read `message` when it appears or changes. */
export function useIosAnnouncement(message) {
    useEffect(() => {
        if (message) {
            announceOnIos(message);
        }
    }, [message]);
}
