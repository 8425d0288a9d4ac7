import { StyleSheet } from 'react-native';
import { STATUS_LABELS } from '../../constants/labels';
import { colors, statusTones } from '../../constants/theme';
import { Card } from '../Card';
import { Row } from '../Row';
import { Text } from '../Text';
import { ToneDot } from './ToneDot';

const LEGEND_ITEMS = [
    ...Object.entries(STATUS_LABELS).map(([status, label]) => ({ tone: statusTones[status], label })),
    { tone: 'event', label: 'Event' },
];

export function CalendarLegend() {
    return (
        <Card role="group" aria-label="What the dots mean">
            <Row wrap>
                {LEGEND_ITEMS.map(({ tone, label }) => (
                    <Row key={label} style={styles.item}>
                        <ToneDot tone={tone} size={8} />
                        <Text variant="caption" color={colors.textSecondary}>
                            {label}
                        </Text>
                    </Row>
                ))}
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    item: { minWidth: '30%' },
});
