import { CURRENT_FIGURES } from '@countersign/domain/stats/constants.js';
import { StyleSheet, View } from 'react-native';
import { FIGURE_TEXTS } from '../../constants/statsTexts';
import { spacing } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { formatNumber } from '../../utils/format';
import { Row } from '../Row';
import { FigureTile } from './FigureTile';
import { StatsCard } from './StatsCard';

const TILE_APPEARANCES = {
    workload: { icon: 'clipboard', tone: 'info' },
    submitted: { icon: 'send', tone: 'warning' },
    overdue: { icon: 'alert-circle', tone: 'danger' },
    dueSoon: { icon: 'calendar', tone: 'muted' },
};

/** The present `counts` of a person or a team, over all periods. */
export function CurrentCard({ counts, fullWidth = false, onOpenFigure }) {
    const isSingleRow = useIsWide() && fullWidth;
    const pairStyle = isSingleRow ? styles.adjacentPair : styles.stackedPair;

    function renderTile(figure) {
        const { icon, tone } = TILE_APPEARANCES[figure];
        return (
            <FigureTile
                label={FIGURE_TEXTS[figure].label}
                value={formatNumber(counts[figure])}
                icon={icon}
                tone={counts[figure] > 0 ? tone : 'muted'}
                onPress={() => onOpenFigure(figure)}
            />
        );
    }

    return (
        <StatsCard icon="zap" title="Right now" caption="All periods" topics={CURRENT_FIGURES} fullWidth={fullWidth}>
            <View style={[styles.tiles, isSingleRow && styles.singleRow]}>
                <Row align="stretch" style={pairStyle}>
                    {renderTile('workload')}
                    {renderTile('submitted')}
                </Row>
                <Row align="stretch" style={pairStyle}>
                    {renderTile('overdue')}
                    {renderTile('dueSoon')}
                </Row>
            </View>
        </StatsCard>
    );
}

const styles = StyleSheet.create({
    tiles: { flexGrow: 1, gap: spacing.sm },
    singleRow: { flexDirection: 'row' },
    adjacentPair: { flex: 1 },
    stackedPair: { flexGrow: 1 },
});
