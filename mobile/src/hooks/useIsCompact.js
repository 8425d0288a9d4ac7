import { useWindowDimensions } from 'react-native';

const COMPACT_BREAKPOINT = 350;

/** True when a line holds little text: on a small phone, or with large system text. */
export function useIsCompact() {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < COMPACT_BREAKPOINT;
}
