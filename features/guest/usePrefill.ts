import { skipToken, useQuery } from '@tanstack/react-query';
import type { Prefill } from '@turnlark/rules/types/shift';
import { useEffect, useRef } from 'react';
import { answerDraft } from '@/features/fields/answerDraft';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { NEW_GUEST, type GuestFormState } from './guestDraft';

/**
 * Fills what the host has not typed from this phone's last visit, and takes it out again if the
 * phone changes. Saving never waits for it.
 */
export function usePrefill(form: GuestFormState, phone: string | null): Prefill | null {
  const { api } = useServices();
  const { id, fields, whatsappEnabled } = useCurrentLocation();
  const { watch, getValues, setValue } = form;
  const typed = useRef(new Set<string>());
  const hasFilled = useRef(false);
  const { data } = useQuery({
    queryKey: ['prefill', id, phone],
    queryFn: phone ? () => api.call('getPrefill', { id, input: { phone } }) : skipToken,
    enabled: useIsOnline(),
    staleTime: 0,
    gcTime: 0,
  });
  const lastVisit = data || null;

  useEffect(
    () =>
      watch((_values, { name, type }) => {
        if (name && type === 'change') typed.current.add(name);
      }).unsubscribe,
    [watch],
  );

  useEffect(() => {
    if (!lastVisit && !hasFilled.current) return;
    hasFilled.current = true;
    const { name, partySize, channel } = lastVisit ?? NEW_GUEST;
    if (getValues('name') === '') typed.current.delete('name');
    if (!typed.current.has('name')) setValue('name', name);
    if (!typed.current.has('partySize')) setValue('partySize', String(partySize));
    if (!typed.current.has('channel') && whatsappEnabled) setValue('channel', channel);
    for (const [fieldId, answer] of Object.entries(answerDraft({ fields }, lastVisit?.fields))) {
      if (!typed.current.has(`fields.${fieldId}`)) setValue(`fields.${fieldId}`, answer);
    }
  }, [fields, getValues, lastVisit, setValue, whatsappEnabled]);

  return lastVisit;
}
