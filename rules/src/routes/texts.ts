import { messageGuestsSchema, messageSchema } from '../schemas/texts';
import type { EntryAnswer } from '../types/entry';
import type { BulkAnswer } from '../types/shift';
import { answers, type RouteGroup } from './define';

export const textRoutes = {
  sendMessage: {
    method: 'POST',
    path: '/api/entries/:id/messages',
    summary: 'Text a guest',
    access: 'runLine',
    scope: 'entry',
    input: messageSchema,
    answer: answers<EntryAnswer>(),
  },
  messageGuests: {
    method: 'POST',
    path: '/api/locations/:id/messages',
    summary: 'Text many guests',
    access: 'runLine',
    scope: 'location',
    input: messageGuestsSchema,
    answer: answers<BulkAnswer>(),
  },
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
