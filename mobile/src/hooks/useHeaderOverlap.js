import { createContext, use, useEffect } from 'react';
import { spacing } from '../constants/theme';

/** Connects a Screen's header with its scroll view. */
export const HeaderOverlapContext = createContext({ hasOverlap: false, isScrolled: false, setIsScrolled: () => {} });

/** Whether the header extends behind the first card. Once scrolled it does not, so that cards end at its edge. */
export function useIsHeaderExtended() {
    const { hasOverlap, isScrolled } = use(HeaderOverlapContext);
    return hasOverlap && !isScrolled;
}

/** For the scroll view of a Screen: its content's `paddingTop`, and the handler that reports its offset. */
export function useScreenScroll() {
    const { hasOverlap, setIsScrolled } = use(HeaderOverlapContext);

    // A scroll view that replaces this one starts at the top without a scroll event.
    useEffect(() => () => setIsScrolled(false), [setIsScrolled]);

    return {
        paddingTop: hasOverlap ? 0 : spacing.md,
        handleScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.xs),
    };
}
