import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailsScreen } from '@/features/settings/DetailsScreen';

/** Manage's shortcut to the location's details. A save returns to the waitlist. */
export function EditLocationScreen(): ReactElement {
  const { t } = useTranslation('locations');
  return <DetailsScreen title={t('edit')} onSaved={() => router.dismissTo('/')} />;
}
