import { StyleSheet } from 'react-native';
import { layout, spacing } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { useDetailPane } from '../hooks/useDetailPane';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { FAB_SIZE } from './Fab';
import { FormScrollView } from './FormScrollView';
import { Screen } from './Screen';

/** A Screen whose children scroll in a centred column: of form width, or of grid width if `wide`. */
export function ScrollScreen({ header, footer, fab, wide = false, onRefresh, children, ...scrollViewProps }) {
    const refreshControl = useRefreshControl(onRefresh);
    const bottomInset = useBottomInset();
    const { isBesideList } = useDetailPane();
    const columnStyle = {
        maxWidth: wide || isBesideList ? layout.gridWidth : layout.formWidth,
        paddingHorizontal: isBesideList ? spacing.xxl : spacing.lg,
        paddingBottom: footer ? spacing.lg : bottomInset + spacing.xxxl + (fab ? FAB_SIZE : 0),
    };

    return (
        <Screen header={header} footer={footer}>
            <FormScrollView
                refreshControl={refreshControl}
                contentContainerStyle={[styles.column, columnStyle]}
                {...scrollViewProps}
            >
                {children}
            </FormScrollView>
            {fab}
        </Screen>
    );
}

const styles = StyleSheet.create({
    column: { flexGrow: 1, width: '100%', alignSelf: 'center', gap: spacing.md, paddingTop: spacing.md },
});
