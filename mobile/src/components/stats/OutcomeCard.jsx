import { StyleSheet, View } from 'react-native';
import { tones } from '../../constants/theme';
import { formatCount, formatNumber } from '../../utils/format';
import { FigureRow } from './FigureRow';
import { LegendDot } from './Legend';
import { StackedBar } from './StackedBar';
import { StatsCard } from './StatsCard';

const OUTCOMES = [
    { figure: 'onTime', color: tones.success.dot },
    { figure: 'late', color: tones.warning.dot },
    { figure: 'overdue', color: tones.danger.dot },
    { figure: 'notYetDue', color: tones.neutral.dot },
];
const TOPICS = OUTCOMES.map(({ figure }) => figure);

/** Splits the tasks of a period by what has become of them. */
export function OutcomeCard({ figures, onOpenFigure, children }) {
    return (
        <StatsCard icon="pie-chart" title="Outcomes" caption={formatCount(figures.assigned, 'task')} topics={TOPICS}>
            <StackedBar segments={OUTCOMES.map(({ figure, color }) => ({ value: figures[figure], color }))} />
            <View style={styles.rows}>
                {OUTCOMES.map(({ figure, color }) => (
                    <FigureRow
                        key={figure}
                        figure={figure}
                        value={formatNumber(figures[figure])}
                        left={<LegendDot color={color} />}
                        onOpenFigure={onOpenFigure}
                    />
                ))}
            </View>
            {children}
        </StatsCard>
    );
}

const styles = StyleSheet.create({
    rows: { flexGrow: 1, justifyContent: 'space-around' },
});
