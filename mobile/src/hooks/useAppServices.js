import { createContext, useContext } from 'react';

export const AppServicesContext = createContext({});

/** Returns what the entry point passed to createApp: `{ pushChannel, SignInExtras }`, both optional. */
export function useAppServices() {
    return useContext(AppServicesContext);
}
