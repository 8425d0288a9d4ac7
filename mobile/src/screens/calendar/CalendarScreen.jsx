import { isAdmin } from '@countersign/domain/roles.js';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AgendaList } from '../../components/calendar/AgendaList';
import { CalendarGrid } from '../../components/calendar/CalendarGrid';
import { CalendarLegend } from '../../components/calendar/CalendarLegend';
import { Chip } from '../../components/Chip';
import { Fab } from '../../components/Fab';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SplitView } from '../../components/SplitView';
import { Text } from '../../components/Text';
import { createOptions } from '../../constants/labels';
import { spacing } from '../../constants/theme';
import { useCalendarMonth } from '../../hooks/useCalendar';
import { CALENDAR_VIEW_LABELS, useCalendarSelection } from '../../hooks/useCalendarSelection';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsWide } from '../../hooks/useIsWide';
import { useCurrentUser } from '../../hooks/useSession';
import { buildAgenda, listEntries } from '../../utils/agenda';
import { formatEntryCounts, formatPeriodTitle } from '../../utils/calendarFormat';

const VIEW_OPTIONS = createOptions(CALENDAR_VIEW_LABELS);

export function CalendarScreen({ navigation }) {
    const canCreateEvents = isAdmin(useCurrentUser());
    const isOnline = useIsOnline();
    const isWide = useIsWide();
    const dateFormat = useDateFormat();
    const selection = useCalendarSelection();
    const { view, date } = selection;
    const { query, days } = useCalendarMonth(date);
    const rows = useMemo(
        () => buildAgenda({ days, view, date, isWide }, dateFormat),
        [days, view, date, isWide, dateFormat],
    );

    const listedPeriod = view === 'week' ? 'week' : 'day';
    const listTitle = formatPeriodTitle(listedPeriod, date, dateFormat);
    const countsText = query.data && formatEntryCounts(listEntries(days, listedPeriod, date));
    const zoneLabel = dateFormat.getZoneLabel(date);

    const header = (
        <Header variant="tab" eyebrow="Deadlines and events" title="Calendar">
            <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={selection.selectView} />
        </Header>
    );
    const grid = <CalendarGrid days={days} selection={selection} showsMonth={isWide || view === 'month'} />;
    const todayButton = <Chip tone="info" icon="calendar" label="Today" onPress={selection.selectToday} />;
    const fab = canCreateEvents && (
        <Fab label="Create event" disabled={!isOnline} onPress={() => navigation.navigate('EventForm', { date })} />
    );

    if (isWide) {
        const gridPane = (
            <ScrollScreen overlap header={header} fab={fab} onRefresh={query.refetch}>
                {grid}
                <CalendarLegend />
            </ScrollScreen>
        );
        const eyebrow = [countsText, zoneLabel].filter(Boolean).join(' · ');
        const agendaPane = (
            <Screen header={<Header eyebrow={eyebrow} title={listTitle} right={todayButton} />}>
                <AgendaList key={`${view}/${date}`} query={query} rows={rows} period={listedPeriod} />
            </Screen>
        );
        return <SplitView list={gridPane} detail={agendaPane} />;
    }

    const listHeader = (
        <>
            {grid}
            <Row style={styles.listHeading}>
                <View style={styles.listTitle}>
                    <Text variant="heading">{view === 'month' ? listTitle : countsText}</Text>
                    {zoneLabel && <Text variant="caption">{zoneLabel}</Text>}
                </View>
                {todayButton}
            </Row>
        </>
    );
    const singlePane = (
        <Screen overlap header={header}>
            <AgendaList query={query} rows={rows} period={listedPeriod} header={listHeader} hasFab={canCreateEvents} />
            {fab}
        </Screen>
    );
    return <SplitView list={singlePane} detail={null} />;
}

const styles = StyleSheet.create({
    listHeading: { marginVertical: -spacing.xs, paddingLeft: spacing.xs },
    listTitle: { flex: 1 },
});
