import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { guestsErased } from './guestsErased';
import { kioskEntered, memberChanged } from './sessionSlice';

export interface MessageDraft {
  body: string;
  /** New with each change of wording, so that trying again after a lost answer texts only once. */
  idempotencyKey: string;
}

/** Messages that are typed but not yet sent. They last while the app is open. */
export interface DraftsState {
  memberId: string | null;
  byEntry: Record<string, MessageDraft>;
}

type DraftAction = PayloadAction<MessageDraft & { entryId: string }>;

const initialState: DraftsState = { memberId: null, byEntry: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftTyped: ({ byEntry }, { payload: { entryId, ...draft } }: DraftAction): void => {
      byEntry[entryId] = draft;
    },
    /** What was typed while `body` was on its way stays, under the key given. */
    draftSent: ({ byEntry }, { payload: { entryId, body, idempotencyKey } }: DraftAction): void => {
      const typed = byEntry[entryId]?.body ?? '';
      const rest = typed.startsWith(body) ? typed.slice(body.length).trimStart() : typed;
      if (rest === '') delete byEntry[entryId];
      else byEntry[entryId] = { body: rest, idempotencyKey };
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(guestsErased, ({ byEntry }, { payload }) => {
        for (const entryId of payload) delete byEntry[entryId];
      })
      .addCase(memberChanged, (state, { payload: memberId }) =>
        memberId === state.memberId ? state : { ...initialState, memberId },
      )
      .addCase(kioskEntered, () => initialState);
  },
});

export const { draftTyped, draftSent } = draftsSlice.actions;
