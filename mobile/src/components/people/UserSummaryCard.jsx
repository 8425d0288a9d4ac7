import { StyleSheet } from 'react-native';

import { ROLE_LABELS } from '../../constants/labels';
import { useDateFormat } from '../../hooks/useDateFormat';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { LabelledValue } from '../LabelledValue';
import { Row } from '../Row';

export function UserSummaryCard({ user }) {
    const { formatDate } = useDateFormat();
    return (
        <Card role="group" aria-label="Summary">
            <Row gap="md">
                <Avatar name={user.fullName} size={48} />
                <LabelledValue selectable label="Email" value={user.email} style={styles.email} />
            </Row>
            <Divider />
            <Row wrap gap="md" align="flex-start">
                <LabelledValue selectable label="Role" value={ROLE_LABELS[user.role] ?? 'None'} />
                <LabelledValue selectable label="Added" value={formatDate(user.createdAt)} />
                <LabelledValue selectable label="Department" value={user.departmentName ?? 'None'} />
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    email: { flex: 1 },
});
