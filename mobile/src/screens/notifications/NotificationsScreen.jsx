import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { PagedList } from '../../components/PagedList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { layout, spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNotifications } from '../../hooks/useNotifications';
import { openNotification } from '../../utils/openNotification';

const EMPTY_STATE = {
    icon: 'bell',
    title: 'No notifications yet',
    hint: 'New tasks, decisions, reminders and important events will appear here.',
};

/** Returns the list's rows: `{ id, heading }` for each day, followed by that day's notifications. */
function insertDayHeadings(notifications, formatDayHeading) {
    const rows = [];
    let previousHeading = null;
    for (const notification of notifications) {
        const heading = formatDayHeading(notification.createdAt);
        if (heading !== previousHeading) {
            rows.push({ id: heading, heading });
            previousHeading = heading;
        }
        rows.push(notification);
    }
    return rows;
}

function getRowType(row) {
    return row.heading ? 'heading' : 'notification';
}

function describeUnreadCount(unreadCount) {
    return unreadCount > 0 ? `${unreadCount} unread` : 'You are up to date';
}

export function NotificationsScreen() {
    const { query, notifications, unreadCount, markRead, markAllRead } = useNotifications();
    const { formatDayHeading, formatTime } = useDateFormat();
    const isOnline = useIsOnline();
    const rows = useMemo(() => insertDayHeadings(notifications, formatDayHeading), [notifications, formatDayHeading]);

    function renderRow({ item: row, index }) {
        if (row.heading) {
            return (
                <Row justify="space-between" style={styles.headingRow}>
                    <Text variant="heading" role="heading" aria-level={2} style={styles.heading}>
                        {row.heading}
                    </Text>
                    {index === 0 && unreadCount > 0 && (
                        <Button variant="text" label="Mark all as read" disabled={!isOnline} onPress={markAllRead} />
                    )}
                </Row>
            );
        }
        return (
            <NotificationCard
                notification={row}
                timeLabel={formatTime(row.createdAt)}
                canMarkRead={isOnline}
                onOpen={() => openNotification(row)}
                onMarkRead={() => markRead(row.id)}
            />
        );
    }

    const eyebrow = query.data && describeUnreadCount(unreadCount);
    return (
        <Screen header={<Header refreshable eyebrow={eyebrow} title="Notifications" />}>
            <PagedList query={query} items={rows} getItemType={getRowType} renderItem={renderRow} empty={EMPTY_STATE} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    headingRow: { minHeight: layout.touchTarget, marginBottom: -spacing.sm, paddingHorizontal: spacing.xs },
    heading: { flexShrink: 1 },
});
