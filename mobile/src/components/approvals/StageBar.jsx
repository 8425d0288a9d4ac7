import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { Row } from '../Row';

function getSegmentColor(stageOrder, currentStage) {
    if (stageOrder === currentStage) {
        return colors.warning;
    }
    return stageOrder < currentStage ? colors.success : colors.line;
}

/** One segment for each stage of a submitted task. It is decorative: the chip above it names the stage. */
export function StageBar({ currentStage, stageCount }) {
    return (
        <Row gap="xs" aria-hidden>
            {Array.from({ length: stageCount }, (_, index) => (
                <View
                    key={index}
                    style={[styles.segment, { backgroundColor: getSegmentColor(index + 1, currentStage) }]}
                />
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    segment: { flex: 1, height: 4, borderRadius: radii.pill },
});
