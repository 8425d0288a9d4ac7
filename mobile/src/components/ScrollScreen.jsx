import { StyleSheet } from 'react-native';
import { layout, spacing } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { useDetailPane } from '../hooks/useDetailPane';
import { useScreenScroll } from '../hooks/useHeaderOverlap';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { FAB_SIZE } from './Fab';
import { FormScrollView } from './FormScrollView';
import { Screen } from './Screen';

function ScrollColumn({ wide, paddingBottom, onRefresh, ...scrollViewProps }) {
    const refreshControl = useRefreshControl(onRefresh);
    const { paddingTop, handleScroll } = useScreenScroll();
    const { isBesideList } = useDetailPane();
    const columnStyle = {
        maxWidth: wide || isBesideList ? layout.gridWidth : layout.formWidth,
        paddingHorizontal: isBesideList ? spacing.xxl : spacing.lg,
        paddingTop,
        paddingBottom,
    };

    return (
        <FormScrollView
            refreshControl={refreshControl}
            onScroll={handleScroll}
            scrollEventThrottle={16}
            contentContainerStyle={[styles.column, columnStyle]}
            {...scrollViewProps}
        />
    );
}

/** A Screen whose children scroll in a centred column: of form width, or of grid width if `wide`. */
export function ScrollScreen({ header, footer, overlap, fab, ...columnProps }) {
    const bottomInset = useBottomInset();
    const paddingBottom = footer ? spacing.lg : bottomInset + spacing.xxxl + (fab ? FAB_SIZE : 0);

    return (
        <Screen header={header} footer={footer} overlap={overlap}>
            <ScrollColumn paddingBottom={paddingBottom} {...columnProps} />
            {fab}
        </Screen>
    );
}

const styles = StyleSheet.create({
    column: { flexGrow: 1, width: '100%', alignSelf: 'center', gap: spacing.md },
});
