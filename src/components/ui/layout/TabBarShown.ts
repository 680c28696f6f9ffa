import { createContext } from 'react';

/** True around screens that have the tab bar beneath them. Others keep clear of the home bar. */
export const TabBarShown = createContext(false);
