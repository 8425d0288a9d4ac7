import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

/** Says why a field is locked. Renders nothing without a `reason`. */
export function LockNote({ reason }) {
    if (!reason) {
        return null;
    }
    return (
        <Row align="flex-start">
            <Icon name="lock" size={13} style={styles.icon} />
            <Text variant="caption" style={styles.reason}>
                {reason}
            </Text>
        </Row>
    );
}

const styles = StyleSheet.create({
    icon: { marginTop: 2 },
    reason: { flex: 1 },
});
