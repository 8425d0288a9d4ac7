import { useWindowDimensions } from 'react-native';
import { layout } from '../constants/theme';

export function useIsWide() {
    return useWindowDimensions().width >= layout.wideBreakpoint;
}
