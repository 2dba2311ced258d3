import { useMutation } from '@tanstack/react-query';
import { notificationAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallError } from '@/components/form/CallError';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/showToast';
import { useLine } from '@/features/sync/useLine';
import { useLineActions } from '@/features/sync/useLineActions';

export function EndDayQuestion({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('lineTools', { keyPrefix: 'endDay' });
  const count = useLine().ranked.length;
  const actions = useLineActions();
  const ending = useMutation({
    mutationFn: () => actions.endDay(),
    onSuccess: ({ done }) => {
      onClose();
      void notificationAsync();
      showToast({ tone: 'success', message: t('done', { count: done }) });
    },
  });
  return (
    <>
      <AppText color="textSecondary">{t('message', { count })}</AppText>
      <CallError error={ending.error} />
      <Button
        label={t('confirm', { count })}
        tone="danger"
        busy={ending.isPending}
        onPress={() => ending.mutate()}
      />
      {/* Last, where a double tap on the menu's End day lands. */}
      <Button label={t('keep')} variant="tinted" tone="neutral" onPress={onClose} />
    </>
  );
}
