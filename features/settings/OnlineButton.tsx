import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/features/sync/useIsOnline';

/** Settings are never queued like edits to the line, so their button waits for a connection. */
export function OnlineButton({ disabled, ...button }: ComponentProps<typeof Button>): ReactElement {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <AppText variant="caption" tone="warning" centered>
          {t('offline')}
        </AppText>
      )}
      <Button disabled={disabled || !isOnline} {...button} />
    </>
  );
}
