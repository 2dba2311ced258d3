import type { EntryView } from '../types/entry';
import { answers, type RouteGroup } from './define';

export const textRoutes = {
  retryMessage: {
    method: 'POST',
    path: '/api/messages/:id/retry',
    summary: 'Send a failed text again',
    access: 'runLine',
    scope: 'message',
    answer: answers<EntryView>(),
  },
  retryLastMessage: {
    method: 'POST',
    path: '/api/entries/:id/retry',
    summary: "Send a guest's latest failed text again",
    access: 'runLine',
    scope: 'entry',
    answer: answers<EntryView>(),
  },
} as const satisfies RouteGroup;
