import { useNavigation } from '@react-navigation/native';
import { useEvent } from '../../hooks/useCalendar';
import { QueryState } from '../QueryState';
import { ScrollScreen } from '../ScrollScreen';

/** Renders the screen `children(event)`, or the loading, offline, error or deleted state below `header`. */
export function EventLoader({ eventId, header, children }) {
    const navigation = useNavigation();
    const query = useEvent(eventId);

    if (query.data && query.error?.status !== 404) {
        return children(query.data);
    }
    const notFound = {
        icon: 'calendar',
        title: 'This event is no longer there',
        hint: 'An administrator may have deleted it.',
        action: { label: 'Open the calendar', onPress: () => navigation.popTo('Home', { screen: 'Calendar' }) },
    };
    return (
        <ScrollScreen header={header}>
            <QueryState query={query} notFound={notFound} />
        </ScrollScreen>
    );
}
