import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsForm } from '@/features/settings/SettingsForm';
import { ConnectionCard } from './ConnectionCard';
import {
  notificationsDraftOf,
  notificationsDraftSchema,
  toNotificationsEdit,
} from './notificationsDraft';
import { QuietHoursCard } from './QuietHoursCard';
import { WhatsAppCard } from './WhatsAppCard';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <SettingsForm
      title={t('notifications.title')}
      draftOf={notificationsDraftOf}
      schema={notificationsDraftSchema}
      toEdit={toNotificationsEdit}
    >
      {({ control }) => (
        <>
          <ConnectionCard />
          <WhatsAppCard control={control} />
          <QuietHoursCard control={control} />
        </>
      )}
    </SettingsForm>
  );
}
