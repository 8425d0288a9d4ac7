import { Card } from '../Card';
import { useGridCellStyle } from './StatsGrid';

/** The first card of a StatsGrid, which has the period in place of a heading. */
export function SummaryCard({ children }) {
    return (
        <Card role="group" aria-label="Summary" style={useGridCellStyle()}>
            {children}
        </Card>
    );
}
