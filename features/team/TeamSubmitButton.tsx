import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/features/sync/useIsOnline';

export function TeamSubmitButton(
  button: Omit<ComponentProps<typeof Button>, 'disabled'>,
): ReactElement {
  const { t } = useTranslation('team');
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <Notice tone="warning" message={t('offline')} />}
      <Button {...button} disabled={!isOnline} />
    </>
  );
}
