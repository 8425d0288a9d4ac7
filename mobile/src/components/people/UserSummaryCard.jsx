import { StyleSheet, View } from 'react-native';

import { ROLE_LABELS } from '../../constants/labels';
import { useDateFormat } from '../../hooks/useDateFormat';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Row } from '../Row';
import { Text } from '../Text';

function LabelledValue({ label, value, style = styles.field }) {
    return (
        <View style={style}>
            <Text variant="caption">{label}</Text>
            <Text variant="label" selectable>
                {value}
            </Text>
        </View>
    );
}

export function UserSummaryCard({ user }) {
    const { formatDate } = useDateFormat();
    return (
        <Card role="group" aria-label="Summary">
            <Row gap="md">
                <Avatar name={user.fullName} size={48} />
                <LabelledValue label="Email" value={user.email} style={styles.email} />
            </Row>
            <Divider />
            <Row wrap gap="md" align="flex-start">
                <LabelledValue label="Role" value={ROLE_LABELS[user.role] ?? 'None'} />
                <LabelledValue label="Added" value={formatDate(user.createdAt)} />
                <LabelledValue label="Department" value={user.departmentName ?? 'None'} />
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    email: { flex: 1 },
    field: { flexGrow: 1, maxWidth: '100%' },
});
