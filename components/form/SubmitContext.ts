import { createContext } from 'react';

/** What Enter does in the form fields below it: `<SubmitContext value={submit}>`. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);
