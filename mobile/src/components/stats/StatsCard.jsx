import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { SectionCard } from '../SectionCard';
import { ExplanationButton } from './ExplanationButton';
import { useGridCellStyle } from './StatsGrid';

/** A SectionCard in a StatsGrid, with a button that explains `topics`. */
export function StatsCard({ title, topics, fullWidth, ...cardProps }) {
    const action = topics && <ExplanationButton subject={title} topics={topics} style={styles.explanationButton} />;
    return <SectionCard title={title} action={action} style={useGridCellStyle(fullWidth)} {...cardProps} />;
}

const styles = StyleSheet.create({
    explanationButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
