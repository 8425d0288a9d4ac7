import { canManage } from '@countersign/domain/roles.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, spacing, tones } from '../../constants/theme';
import { useIsCompact } from '../../hooks/useIsCompact';
import { ActionSheet } from '../ActionSheet';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import { OrderNumber } from './OrderNumber';

function describeIneligibility(person) {
    // People from the picker are all active, and have no such field.
    if (person.active === false) {
        return 'Deactivated';
    }
    return canManage(person) ? null : 'No longer a manager';
}

/** A button for each of `actions`, or one menu where the buttons would leave no room for the name. */
function RowActions({ fullName, actions }) {
    const isCompact = useIsCompact();
    const [isMenuVisible, setIsMenuVisible] = useState(false);

    if (!isCompact || actions.length === 1) {
        return actions.map((action) => <IconButton key={action.icon} {...action} />);
    }
    return (
        <>
            <IconButton icon="more-vertical" label={`Options for ${fullName}`} onPress={() => setIsMenuVisible(true)} />
            <ActionSheet
                visible={isMenuVisible}
                title="Change the chain"
                actions={actions}
                onClose={() => setIsMenuVisible(false)}
            />
        </>
    );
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
                <RowActions fullName={person.fullName} actions={actions} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: layout.controlHeight,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radii.input,
        borderWidth: 1,
        borderColor: colors.line,
    },
    fixedRow: { backgroundColor: colors.page },
    person: { flex: 1, paddingLeft: spacing.sm, paddingVertical: spacing.sm },
    labels: { flex: 1 },
    lock: { paddingHorizontal: spacing.md },
});
