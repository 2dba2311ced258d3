import { createAction } from '@reduxjs/toolkit';

/** The entries with these ids were anonymized. */
export const guestsErased = createAction<string[]>('guestsErased');
