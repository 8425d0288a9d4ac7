import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { formatPosition } from '../../utils/peopleFormat';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Row } from '../Row';
import { Text } from '../Text';
import { UserStatusChip } from './UserStatusChip';

export function UserCard({ user, selected, onPress }) {
    return (
        <Card selected={selected} onPress={onPress} style={styles.card}>
            <Avatar name={user.fullName} size={40} style={!user.active && styles.deactivatedAvatar} />
            <View style={styles.text}>
                <Row align="flex-start">
                    <Text variant="bodyStrong" numberOfLines={2} style={styles.text}>
                        {user.fullName}
                    </Text>
                    {user.status !== 'active' && <UserStatusChip user={user} />}
                </Row>
                <Text variant="caption" color={colors.textSecondary} weight="medium" numberOfLines={1}>
                    {formatPosition(user)}
                </Text>
                <Text variant="caption" numberOfLines={1}>
                    {user.email}
                </Text>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
    text: { flex: 1, minWidth: 0 },
    deactivatedAvatar: { backgroundColor: colors.textMuted },
});
