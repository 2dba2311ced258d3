import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSwitch } from '@/components/form/fields';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { TopicProps } from '@/features/settings/SettingsForm';
import type { CleanNotifications, NotificationsDraft } from './notificationsDraft';
import { useTexting } from './useTexting';

export function WhatsAppCard({
  control,
}: TopicProps<NotificationsDraft, CleanNotifications>): ReactElement {
  const { t } = useTranslation('texts', { keyPrefix: 'whatsapp' });
  const { data: texting } = useTexting();
  const isOffered = useWatch({ control, name: 'whatsappEnabled' });
  return (
    <Card>
      <FormSwitch control={control} name="whatsappEnabled" label={t('switch')} help={t('help')} />
      {isOffered && texting?.connected.whatsapp === false && (
        <Notice tone="warning" message={t('notConnected')} />
      )}
    </Card>
  );
}
