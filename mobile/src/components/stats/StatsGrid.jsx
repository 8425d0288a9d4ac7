import { StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { Row } from '../Row';

// Two cells fit at the wide breakpoint, and three on a tablet in landscape.
const MIN_CELL_WIDTH = 340;

/** One column on a phone, and as many as fit on a wide screen. Children take their style from useGridCellStyle. */
export function StatsGrid({ children }) {
    return (
        <Row wrap gap="md" align="stretch">
            {children}
        </Row>
    );
}

export function useGridCellStyle(isFullWidth = false) {
    return useIsWide() && !isFullWidth ? styles.cell : styles.fullWidthCell;
}

const styles = StyleSheet.create({
    cell: { flexGrow: 1, width: MIN_CELL_WIDTH },
    fullWidthCell: { width: '100%' },
});
