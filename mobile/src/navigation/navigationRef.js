import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside React, for example when a push notification is opened. */
export const navigationRef = createNavigationContainerRef();
