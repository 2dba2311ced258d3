import { parseInput } from '@turnlark/rules/schemas/parse';
import { messageGuestsSchema, messageSchema } from '@turnlark/rules/schemas/texts';
import type { Entry } from '@turnlark/rules/types/entry';
import type { MessageDraft } from '@/store/draftsSlice';
import type { BulkResult } from './bulkActions';
import { refreshDetails } from './queries';
import type { Sender } from './sender';
import type { EngineParts } from './types';

/** These are never queued. They wait for the server, so that the host keeps their words if it fails. */
export interface MessageActions {
  message(entry: Entry, draft: MessageDraft): Promise<void>;
  messageAll(entries: Entry[], draft: MessageDraft): Promise<BulkResult>;
}

export function createMessageActions(
  { services: { api }, queryClient }: EngineParts,
  sender: Sender,
  locationId: string,
): MessageActions {
  return {
    message: async ({ id }, { body, idempotencyKey }) => {
      const input = parseInput(messageSchema, { body });
      // A corrected phone number must get there first.
      await sender.sendNow();
      await api.call('sendMessage', { id, input, idempotencyKey });
      void refreshDetails(queryClient, [id]);
    },
    messageAll: async (entries, { body, idempotencyKey }) => {
      const entryIds = entries.map(({ id }) => id);
      const input = parseInput(messageGuestsSchema, { body, entryIds });
      await sender.sendNow();
      return api.call('messageGuests', { id: locationId, input, idempotencyKey });
    },
  };
}
