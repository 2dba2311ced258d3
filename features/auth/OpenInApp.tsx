import type { ReactElement } from 'react';

/** This is the phone app already. The browser's version is beside this file. */
export function OpenInApp(_props: { path: string }): ReactElement | null {
  return null;
}
