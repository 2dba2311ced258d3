import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from './createStore';

export function selectMemberId(state: RootState): string | null {
  return state.session.memberId;
}

export function selectIsOnline(state: RootState): boolean {
  return state.session.isOnline;
}

/** Another member's edits wait, unseen and unsent, until they sign in here again. */
export const selectOwnEdits = createSelector(
  [(state: RootState) => state.edits.pending, selectMemberId],
  (pending, memberId) => pending.filter((edit) => edit.memberId === memberId),
);

export const selectOwnRefusals = createSelector(
  [(state: RootState) => state.refused.unseen, selectMemberId],
  (unseen, memberId) => unseen.filter((edit) => edit.memberId === memberId),
);
