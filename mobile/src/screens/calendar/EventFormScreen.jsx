import { parseDate } from '@countersign/domain/periods.js';
import { isAdmin } from '@countersign/domain/roles.js';
import { dateSchema } from '@countersign/domain/schemas.js';
import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import { createEvent, editEvent } from '../../api/events';
import { EventForm } from '../../components/calendar/EventForm';
import { EventLoader } from '../../components/calendar/EventLoader';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIdempotentCreate } from '../../hooks/useIdempotentCreate';
import { useCurrentUser } from '../../hooks/useSession';
import { createZonedDate } from '../../utils/dateFormat';
import { showSuccess, showToast } from '../../utils/feedback';

const DEFAULT_START_HOUR = 10;

/** One hour on `date`: from the next full hour if that is today, otherwise from DEFAULT_START_HOUR. */
function getDefaultTimes(date, { today, timeZone }) {
    const zonedStart =
        date === today
            ? addHours(startOfHour(createZonedDate(new Date(), timeZone)), 1)
            : setHours(parseDate(date, timeZone), DEFAULT_START_HOUR);
    const start = new Date(zonedStart);
    return { startsAt: start.toISOString(), endsAt: addHours(start, 1).toISOString() };
}

function NewEventForm({ navigation, requestedDate }) {
    const dateFormat = useDateFormat();
    const saveNewEvent = useIdempotentCreate(createEvent, editEvent);
    const date = dateSchema.safeParse(requestedDate).data ?? dateFormat.today;

    function showCreatedEvent(event) {
        showSuccess('Event created', event.important ? 'Everyone has been notified.' : undefined);
        navigation.popTo('Home', {
            screen: 'Calendar',
            params: { date: dateFormat.formatIsoDate(event.startsAt) },
            merge: true,
        });
    }

    return (
        <EventForm
            header={<Header variant="close" title="New event" />}
            defaultValues={{ title: '', location: '', important: false, ...getDefaultTimes(date, dateFormat) }}
            saveEvent={({ values }) => saveNewEvent(values)}
            onSaved={showCreatedEvent}
        />
    );
}

function EditEventForm({ navigation, eventId }) {
    const header = <Header variant="close" title="Edit event" />;

    function closeForm() {
        showToast('Event saved');
        navigation.goBack();
    }

    return (
        <EventLoader eventId={eventId} header={header}>
            {({ title, location, startsAt, endsAt, important }) => (
                <EventForm
                    header={header}
                    defaultValues={{ title, location: location ?? '', startsAt, endsAt, important }}
                    saveEvent={({ changes }) => editEvent(eventId, changes)}
                    onSaved={closeForm}
                />
            )}
        </EventLoader>
    );
}

export function EventFormScreen({ navigation, route }) {
    const user = useCurrentUser();
    const { eventId, date } = route.params ?? {};

    if (!isAdmin(user)) {
        return (
            <ScrollScreen header={<Header variant="close" title="Event" />}>
                <EmptyState
                    icon="lock"
                    title="For administrators only"
                    hint="Ask an administrator to add or change an event."
                />
            </ScrollScreen>
        );
    }
    return eventId ? (
        <EditEventForm navigation={navigation} eventId={eventId} />
    ) : (
        <NewEventForm navigation={navigation} requestedDate={date} />
    );
}
