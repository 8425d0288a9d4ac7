import { useWindowDimensions } from 'react-native';
import { layout } from '../constants/theme';

const LARGE_WINDOW_WIDTH = 1000;

/** The width of SplitView's list pane and of the tab bar's area below it. */
export function useListPaneWidth() {
    const { width } = useWindowDimensions();
    if (width < layout.wideBreakpoint) {
        return '100%';
    }
    return width < LARGE_WINDOW_WIDTH ? 360 : 400;
}
