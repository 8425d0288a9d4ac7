import { createContext, useContext } from 'react';
import { FlatList, TextInput } from 'react-native';

export const SheetComponentsContext = createContext({ FlatList, TextInput });

/** React Native's FlatList and TextInput or, in a BottomSheet, versions that work with its gestures and keyboard. */
export function useSheetComponents() {
    return useContext(SheetComponentsContext);
}
