import { useMutation } from '@tanstack/react-query';
import { createCalendarLink } from '../../api/calendar';
import { CalendarLinkCard } from '../../components/calendar/CalendarLinkCard';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionCard } from '../../components/SectionCard';
import { SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useCalendarLink } from '../../hooks/useCalendar';
import { useIsOnline } from '../../hooks/useIsOnline';
import { showToast } from '../../utils/feedback';

function CreateLinkCard() {
    const isOnline = useIsOnline();
    const creation = useMutation({ mutationFn: createCalendarLink, onError: (error) => showToast(error.message) });
    const action = {
        label: 'Create link',
        icon: 'link',
        loading: creation.isPending,
        disabled: !isOnline,
        onPress: creation.mutate,
    };
    return (
        <Card>
            <EmptyState
                compact
                icon="calendar"
                title="Your deadlines in your own calendar"
                hint="A private link keeps your deadlines and the events up to date in any calendar program."
                action={action}
            />
        </Card>
    );
}

export function CalendarLinkScreen() {
    const query = useCalendarLink();
    return (
        <ScrollScreen header={<Header title="Calendar link" />}>
            <QueryState compact query={query} skeleton={<SkeletonCards count={1} />}>
                {({ link }) => (link ? <CalendarLinkCard link={link} /> : <CreateLinkCard />)}
            </QueryState>
            <SectionCard title="Where to paste it">
                <ListRow icon="mail" title="Outlook" description="Add calendar, then Subscribe from web" />
                <ListRow
                    icon="globe"
                    title="Google Calendar"
                    description="On a computer: Other calendars, then From URL"
                />
                <ListRow
                    icon="smartphone"
                    title="Apple Calendar"
                    description="Add Calendar, then Add Subscription Calendar"
                />
                <Text variant="caption">
                    Your calendar program decides how often it checks the link, so a change can take some hours to show.
                </Text>
            </SectionCard>
        </ScrollScreen>
    );
}
