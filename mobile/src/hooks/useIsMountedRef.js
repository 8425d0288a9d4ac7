import { useEffect, useRef } from 'react';

/** Tells the callback of a request whether its component can still show the outcome. */
export function useIsMountedRef() {
    const isMountedRef = useRef(false);
    useEffect(() => {
        isMountedRef.current = true;
        return () => {
            isMountedRef.current = false;
        };
    }, []);
    return isMountedRef;
}
