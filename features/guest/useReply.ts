import { useMutation } from '@tanstack/react-query';
import type { Entry } from '@turnlark/rules/types/entry';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useLineActions } from '@/features/sync/useLineActions';
import { useServices } from '@/services/ServicesContext';
import { draftSent, draftTyped, type MessageDraft } from '@/store/draftsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { wordUnsent } from './wordUnsent';

interface Reply {
  body: string;
  canSend: boolean;
  isSending: boolean;
  failure: string | undefined;
  type(body: string): void;
  send(): void;
}

/** The message being written to a guest. It is kept until the server has taken it. */
export function useReply(entry: Entry): Reply {
  const dispatch = useAppDispatch();
  const services = useServices();
  const actions = useLineActions();
  const isOnline = useIsOnline();
  const entryId = entry.id;
  const draft = useAppSelector(({ drafts }) => drafts.byEntry[entryId]);
  const sending = useMutation({
    mutationFn: (sent: MessageDraft) => actions.message(entry, sent),
    onSuccess: (_answer, { body }) =>
      dispatch(draftSent({ entryId, body, idempotencyKey: services.newId() })),
    gcTime: 0,
  });
  const canSend = isOnline && Boolean(draft?.body.trim());

  return {
    body: draft?.body ?? '',
    canSend,
    isSending: sending.isPending,
    failure: sending.isError ? wordUnsent(sending.error) : undefined,
    type: (body) => {
      if (sending.isError) sending.reset();
      dispatch(draftTyped({ entryId, body, idempotencyKey: services.newId() }));
    },
    send: () => {
      if (draft && canSend && !sending.isPending) sending.mutate(draft);
    },
  };
}
