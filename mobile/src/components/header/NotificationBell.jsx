import { useNavigation } from '@react-navigation/native';
import { useUnreadCount } from '../../hooks/useBadgeCounts';
import { IconButton } from '../IconButton';

export function NotificationBell() {
    const navigation = useNavigation();
    const unreadCount = useUnreadCount();
    return (
        <IconButton
            variant="header"
            icon="bell"
            label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
            badgeCount={unreadCount}
            onPress={() => navigation.navigate('Notifications')}
        />
    );
}
