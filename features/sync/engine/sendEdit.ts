import type { EntryAnswer } from '@turnlark/rules/types/entry';
import type { Api } from '@/services/api/types';
import type { PendingEdit } from '@/store/editsSlice';

export function sendEdit(api: Api, edit: PendingEdit): Promise<EntryAnswer> {
  const { id: idempotencyKey, command, entry } = edit;
  const madeAt = edit.sendsText ? undefined : edit.madeAt;
  const target = { id: entry.id, idempotencyKey };
  switch (command.type) {
    case 'add': {
      const input = { ...command.input, madeAt };
      return api.call('addEntry', { id: entry.locationId, idempotencyKey, input });
    }
    case 'edit':
      return api.call('editEntry', { ...target, input: { ...command.input, madeAt } });
    case 'act':
      return api.call('actOnEntry', { ...target, input: { ...command.input, madeAt } });
    case 'move':
      return api.call('moveEntry', { ...target, input: { ...command.input, madeAt } });
    case 'retryText':
      return api.call('retryMessage', { id: command.messageId, idempotencyKey });
    case 'retryLastText':
      return api.call('retryLastMessage', target);
  }
}
