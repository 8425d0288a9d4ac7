import { StyleSheet } from 'react-native';
import { FIGURE_TEXTS } from '../../constants/statsTexts';
import { formatNumber } from '../../utils/format';
import { formatPreciseDuration } from '../../utils/statsFormat';
import { Row } from '../Row';
import { FigureTile } from './FigureTile';
import { StatsCard } from './StatsCard';

const TOPICS = ['decisionTime', 'typicalTime', 'decided', 'awaitingDecision'];

export function DecisionsCard({ decisions, awaitingCount, onOpenPeriodFigure, onOpenCurrentFigure }) {
    return (
        <StatsCard icon="check-square" title="As an approver" topics={TOPICS}>
            <Row wrap align="stretch" style={styles.tiles}>
                <Row align="stretch" style={styles.tileGroup}>
                    <FigureTile
                        label="Typical time to decide"
                        value={formatPreciseDuration(decisions.medianDecisionMs)}
                        icon="clock"
                        tone={decisions.decided > 0 ? 'info' : 'muted'}
                        onPress={() => onOpenPeriodFigure('decided')}
                    />
                </Row>
                <Row align="stretch" style={styles.tileGroup}>
                    <FigureTile
                        label={FIGURE_TEXTS.decided.label}
                        value={formatNumber(decisions.decided)}
                        icon="check-square"
                        tone="muted"
                        onPress={() => onOpenPeriodFigure('decided')}
                    />
                    <FigureTile
                        label={FIGURE_TEXTS.awaitingDecision.label}
                        value={formatNumber(awaitingCount)}
                        icon="inbox"
                        tone={awaitingCount > 0 ? 'warning' : 'muted'}
                        onPress={() => onOpenCurrentFigure('awaitingDecision')}
                    />
                </Row>
            </Row>
        </StatsCard>
    );
}

const styles = StyleSheet.create({
    tiles: { flexGrow: 1, alignContent: 'stretch' },
    tileGroup: { flexGrow: 1, width: 240 },
});
