import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../constants/theme';
import { DetailPaneContext } from '../hooks/useDetailPane';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useIsWide } from '../hooks/useIsWide';
import { EmptyState } from './EmptyState';

function getListWidth(windowWidth) {
    return windowWidth >= 1000 ? 400 : 360;
}

/**
 * Shows `list` beside `detail` in a wide window; `placeholder` holds the EmptyState props for a missing `detail`.
 * In a narrow window `detail` covers `list` until `onCloseDetail` clears it. Both panes stay mounted when the width
 * changes, so rotation keeps their state.
 */
export function SplitView({ list, detail, placeholder, onCloseDetail }) {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const isWide = useIsWide();
    const listWidth = getListWidth(useWindowDimensions().width);
    const isListCovered = !isWide && Boolean(detail);

    useHardwareBack(isListCovered && isFocused, onCloseDetail);

    useLayoutEffect(() => {
        const tabBarStyle = { width: isWide ? listWidth : '100%', display: isListCovered ? 'none' : 'flex' };
        navigation.setOptions({ tabBarStyle });
    }, [navigation, isWide, listWidth, isListCovered]);

    return (
        <View style={styles.container}>
            <View
                style={[isWide ? [styles.listPane, { width: listWidth }] : styles.pane, isListCovered && styles.hidden]}
            >
                {list}
            </View>
            {(isWide || isListCovered) && (
                <DetailPaneContext value={{ isBesideList: isWide, closeDetail: onCloseDetail }}>
                    <View style={styles.pane}>{detail || <EmptyState {...placeholder} />}</View>
                </DetailPaneContext>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
    pane: { flex: 1 },
    listPane: { borderRightWidth: 1, borderRightColor: colors.line },
    hidden: { display: 'none' },
});
