import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../constants/theme';
import { DetailPaneContext } from '../hooks/useDetailPane';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useIsWide } from '../hooks/useIsWide';
import { useListPaneWidth } from '../hooks/useListPaneWidth';
import { EmptyState } from './EmptyState';

/**
 * Shows `list` beside `detail` in a wide window; `placeholder` holds the EmptyState props for a missing `detail`.
 * In a narrow window `detail` covers `list` until `onCloseDetail` clears it. Both panes stay mounted when the width
 * changes, so rotation keeps their state.
 */
export function SplitView({ list, detail, placeholder, onCloseDetail }) {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const insets = useSafeAreaInsets();
    const isWide = useIsWide();
    const listWidth = useListPaneWidth();
    const isListCovered = !isWide && Boolean(detail);

    useHardwareBack(isListCovered && isFocused, onCloseDetail);

    useLayoutEffect(() => {
        const tabBarStyle = { width: listWidth, display: isListCovered ? 'none' : 'flex' };
        navigation.setOptions({ tabBarStyle });
    }, [navigation, isWide, listWidth, isListCovered]);

    return (
        <View style={styles.container}>
            <View style={[{ width: listWidth }, isWide && styles.listPane, isListCovered && styles.hidden]}>
                {list}
            </View>
            {(isWide || isListCovered) && (
                <DetailPaneContext value={{ isBesideList: isWide, closeDetail: onCloseDetail }}>
                    <View style={styles.pane}>
                        {detail || <EmptyState {...placeholder} />}
                        {isWide && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
                    </View>
                </DetailPaneContext>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
    pane: { flex: 1 },
    listPane: { borderRightWidth: 1, borderRightColor: colors.line },
    // The status bar's icons are white, and the detail pane has no gradient behind them.
    statusBarBackground: { position: 'absolute', top: 0, width: '100%', backgroundColor: colors.primary },
    hidden: { display: 'none' },
});
