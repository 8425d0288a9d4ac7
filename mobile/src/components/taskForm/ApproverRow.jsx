import { canManage } from '@countersign/domain/roles.js';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, spacing, tones } from '../../constants/theme';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import { OrderNumber } from './OrderNumber';

function describeIneligibility(person) {
    if (person.active === false) {
        return 'Deactivated';
    }
    return canManage(person) ? null : 'No longer a manager';
}

/** One stage of the chain. `actions` holds IconButton props. A decided stage `isFixed` and shows a lock instead. */
export function ApproverRow({ person, index, isFixed, actions }) {
    const warning = !isFixed && describeIneligibility(person);
    return (
        <View style={[styles.row, isFixed && styles.fixedRow]}>
            <Row style={styles.person}>
                <OrderNumber index={index} />
                <Avatar name={person.fullName} size={26} />
                <View style={styles.labels}>
                    <Text numberOfLines={2}>{person.fullName}</Text>
                    {Boolean(warning) && (
                        <Text variant="captionStrong" color={tones.warning.text}>
                            {warning}
                        </Text>
                    )}
                </View>
            </Row>
            {isFixed ? (
                <Row gap="xs" style={styles.lock}>
                    <Icon name="lock" size={13} />
                    <Text variant="caption">Decided</Text>
                </Row>
            ) : (
                <View style={styles.actions}>
                    {actions.map((action) => (
                        <IconButton key={action.icon} {...action} />
                    ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: layout.controlHeight,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'flex-end',
        borderRadius: radii.input,
        borderWidth: 1,
        borderColor: colors.line,
    },
    fixedRow: { backgroundColor: colors.page },
    // With less room than flexBasis, as on a 320 pt phone, the buttons wrap below the name.
    person: { flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingLeft: spacing.sm, paddingVertical: spacing.sm },
    labels: { flex: 1 },
    lock: { paddingHorizontal: spacing.md },
    actions: { flexDirection: 'row' },
});
