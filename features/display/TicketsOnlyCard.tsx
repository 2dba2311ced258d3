import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallError } from '@/components/form/CallError';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useStoreLocation } from '@/features/session/useStoreLocation';
import { useServices } from '@/services/ServicesContext';

/** Takes effect at once, so the preview beside it shows the result. */
export function TicketsOnlyCard(): ReactElement {
  const { t } = useTranslation('display', { keyPrefix: 'ticketsOnly' });
  const { api } = useServices();
  const { id, displayTicketsOnly: saved } = useCurrentLocation();
  const storeLocation = useStoreLocation();
  const change = useMutation({
    // Quick taps reach the server in order.
    scope: { id: `ticketsOnly ${id}` },
    mutationFn: (displayTicketsOnly: boolean) =>
      api.call('updateLocation', { id, input: { displayTicketsOnly } }),
    onSuccess: (location) => storeLocation(location),
  });
  const isOn = change.isPending ? change.variables : saved;
  return (
    <Card>
      <SwitchRow
        label={t('label')}
        help={t(isOn ? 'on' : 'off')}
        value={isOn}
        onChange={(value) => change.mutate(value)}
      />
      <CallError error={change.error} />
    </Card>
  );
}
