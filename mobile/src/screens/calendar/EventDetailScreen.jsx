import { isAdmin } from '@countersign/domain/roles.js';
import { getEventChipProps } from '../../components/calendar/EntryCard';
import { EventActions } from '../../components/calendar/EventActions';
import { EventLoader } from '../../components/calendar/EventLoader';
import { EventSummaryCard } from '../../components/calendar/EventSummaryCard';
import { SameDayEntries } from '../../components/calendar/SameDayEntries';
import { Chip } from '../../components/Chip';
import { Header } from '../../components/Header';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useCurrentUser } from '../../hooks/useSession';

function EventDetail({ event, navigation }) {
    const user = useCurrentUser();
    const date = useDateFormat().formatIsoDate(event.startsAt);
    const showInCalendar = () => navigation.popTo('Home', { screen: 'Calendar', params: { view: 'day', date } });

    return (
        <ScrollScreen
            overlap
            header={<Header title={event.title} titleBelow right={<Chip {...getEventChipProps(event)} />} />}
            footer={isAdmin(user) && <EventActions event={event} />}
        >
            <EventSummaryCard event={event} onShowInCalendar={showInCalendar} />
            <SameDayEntries date={date} eventId={event.id} onShowAll={showInCalendar} />
        </ScrollScreen>
    );
}

export function EventDetailScreen({ navigation, route }) {
    return (
        <EventLoader eventId={route.params.eventId} header={<Header title="Event" />}>
            {(event) => <EventDetail event={event} navigation={navigation} />}
        </EventLoader>
    );
}
