import type { EntryAnswer } from '../types/entry';
import { answers, type RouteGroup } from './define';

export const textRoutes = {
  retryMessage: {
    method: 'POST',
    path: '/api/messages/:id/retry',
    summary: 'Send a failed text again',
    access: 'runLine',
    scope: 'message',
    answer: answers<EntryAnswer>(),
  },
  retryLastMessage: {
    method: 'POST',
    path: '/api/entries/:id/retry',
    summary: "Send a guest's latest text again, if it failed",
    access: 'runLine',
    scope: 'entry',
    answer: answers<EntryAnswer>(),
  },
} as const satisfies RouteGroup;
