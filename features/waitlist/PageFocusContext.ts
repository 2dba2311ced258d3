import { createContext } from 'react';

/** Whether the waitlist is the page in front. Its tabs are outside the router and cannot ask. */
export const PageFocusContext = createContext(true);
