import { createContext, type ReactNode } from 'react';

/** What every page shows under its band, such as the offline banner. */
export const BannerContext = createContext<ReactNode>(null);
