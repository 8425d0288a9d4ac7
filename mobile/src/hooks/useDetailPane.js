import { createContext, useContext } from 'react';

export const DetailPaneContext = createContext({ isBesideList: false, closeDetail: undefined });

/** Describes the enclosing SplitView detail pane. Outside one, `isBesideList` is false. */
export function useDetailPane() {
    return useContext(DetailPaneContext);
}
