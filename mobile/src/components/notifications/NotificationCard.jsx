import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

// A notification's body is the title of its task or event, this separator, and the detail.
const SEPARATOR = ' · ';
const TILE_PROPS_BY_TYPE = {
    task_assigned: { icon: 'clipboard', tone: 'info' },
    deadline_soon: { icon: 'clock', tone: 'danger' },
    status_changed: { icon: 'activity', tone: 'muted' },
    approval_needed: { icon: 'check-square', tone: 'warning' },
    event: { icon: 'calendar', tone: 'event' },
};

export function NotificationCard({ notification, timeLabel, onOpen, onMarkRead, canMarkRead }) {
    const { type, title, body, read } = notification;
    const [subject, ...detailParts] = body.split(SEPARATOR);
    return (
        <Card style={[styles.card, !read && styles.unreadCard]}>
            <Touchable
                aria-label={`${read ? '' : 'Unread: '}${title}, ${body} ${timeLabel}`}
                onPress={onOpen}
                style={[styles.content, !read && styles.unreadContent]}
            >
                <View>
                    <IconTile size={40} {...TILE_PROPS_BY_TYPE[type]} />
                    {!read && <View style={styles.unreadDot} />}
                </View>
                <View style={styles.labels}>
                    <Row wrap style={styles.heading}>
                        <Text variant="captionStrong" color={read ? colors.textSecondary : colors.brand}>
                            {title}
                        </Text>
                        <Text variant="caption">{timeLabel}</Text>
                    </Row>
                    <Text weight={read ? 'medium' : 'bold'} numberOfLines={2}>
                        {subject}
                    </Text>
                    <Text variant="label" weight="regular" color={colors.textSecondary} numberOfLines={3}>
                        {detailParts.join(SEPARATOR)}
                    </Text>
                </View>
            </Touchable>
            {!read && (
                <IconButton
                    icon="check"
                    color={colors.brand}
                    label={`Mark as read: ${title}`}
                    disabled={!canMarkRead}
                    onPress={onMarkRead}
                    style={styles.markReadButton}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0 },
    unreadCard: { borderColor: tones.info.border },
    content: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: 14 },
    unreadContent: { paddingRight: 48 },
    labels: { flex: 1 },
    heading: { rowGap: 0 },
    markReadButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
    unreadDot: {
        position: 'absolute',
        top: -2,
        right: -2,
        width: 14,
        height: 14,
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: colors.surface,
        backgroundColor: colors.brand,
    },
});
