import { StyleSheet, View } from 'react-native';
import { ROLE_LABELS } from '../../constants/labels';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Row } from '../Row';
import { Text } from '../Text';

export function IdentityCard({ user }) {
    return (
        <Card role="group" aria-label="Your details">
            <Row gap="lg">
                <Avatar name={user.fullName} size={60} />
                <View style={styles.fill}>
                    <Text variant="subtitle" role="heading" aria-level={2}>
                        {user.fullName}
                    </Text>
                    <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
                        {user.email}
                    </Text>
                </View>
            </Row>
            <Divider />
            <Row gap="lg" align="flex-start">
                <View style={styles.role}>
                    <Text variant="caption">Role</Text>
                    <Text variant="bodyStrong">{ROLE_LABELS[user.role]}</Text>
                </View>
                <Divider vertical />
                <View style={styles.fill}>
                    <Text variant="caption">Department</Text>
                    <Text variant="bodyStrong">{user.departmentName ?? 'No department'}</Text>
                </View>
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    role: { minWidth: '30%' },
});
