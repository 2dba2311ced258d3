import { Refusal } from '@turnlark/rules/refusal';
import type { textRoutes } from '@turnlark/rules/routes/texts';
import type { Handlers } from '../http/handlers';
import { presentBulk } from '../line/present';
import { writeAsStaff, writeEntry } from '../line/staffWrites';

export const textHandlers: Handlers<typeof textRoutes> = {
  sendMessage: (context, request) =>
    writeEntry(context, request, {
      type: 'message',
      entryId: request.id,
      body: request.input.body,
    }),

  messageGuests: (context, request) =>
    writeAsStaff(context, request, { type: 'messageGuests', input: request.input }).then(
      presentBulk,
    ),

  retryMessage: (context, request) =>
    writeEntry(context, request, { type: 'retryText', messageId: request.id }),

  retryLastMessage: async (context, request) => {
    // Whatever its status, so that a second tap names the same text and not an older failure.
    const [latest] = await context.db.rows<{ id: string }>(
      `SELECT id FROM messages WHERE entry_id = $1 AND direction = 'out' ORDER BY seq DESC LIMIT 1`,
      [request.id],
    );
    if (!latest) throw new Refusal('conflict', 'nothingToRetry', { entryId: request.id });
    return writeEntry(context, request, { type: 'retryText', messageId: latest.id });
  },
};
