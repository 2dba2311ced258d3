import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { DeliveryLogCard } from './DeliveryLogCard';
import { EndpointCard } from './EndpointCard';
import { SecretCard } from './SecretCard';
import { UnloadedCard } from './UnloadedCard';
import { useWebhook } from './useWebhook';

/** The current location's webhook, as cards for a `ScrollColumn`. For owners only. */
export function WebhookSection(): ReactElement {
  const { t } = useTranslation('webhooks');
  const { id } = useCurrentLocation();
  const webhook = useWebhook();
  if (!webhook.data) return <UnloadedCard title={t('title')} query={webhook} />;

  const { url } = webhook.data;
  return (
    <Fragment key={id}>
      <EndpointCard url={url} />
      {url !== null && <SecretCard />}
      {url !== null && <DeliveryLogCard />}
    </Fragment>
  );
}
