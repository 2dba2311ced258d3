import { useMutation } from '@tanstack/react-query';
import { notificationAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/showToast';
import { useLine } from '@/features/sync/useLine';
import { useLineActions } from '@/features/sync/useLineActions';
import { wordProblem } from '@/i18n/wordProblem';
import { problemOf } from '@/services/api/ApiError';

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
      {ending.error && <Notice message={wordProblem(problemOf(ending.error))} />}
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
