import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { useSheetComponents } from '../hooks/useSheetComponents';
import { useAnimatedComponents } from './animated/useAnimatedComponents';
import { Dialog } from './Dialog';

function OpenSheet(sheetProps) {
    const { DraggableSheet, error } = useAnimatedComponents();
    // A browser that went offline before the chunk loaded shows the same content in a dialog.
    if (error) {
        return <Dialog visible {...sheetProps} />;
    }
    return DraggableSheet ? <DraggableSheet {...sheetProps} /> : null;
}

/**
 * A modal sheet, mounted only while `visible`. It fits and scrolls its content, unless it is `tall`: then it has a
 * fixed height, and a BottomSheetList among its children scrolls.
 */
export function BottomSheet({ visible, ...sheetProps }) {
    return visible ? <OpenSheet {...sheetProps} /> : null;
}

/** A virtualized list for a `tall` BottomSheet. Takes the props of FlatList. */
export function BottomSheetList(listProps) {
    const { FlatList } = useSheetComponents();
    return <FlatList keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list} {...listProps} />;
}

const styles = StyleSheet.create({
    list: { gap: spacing.sm },
});
