import { useMutation } from '@tanstack/react-query';
import type { Entry } from '@turnlark/rules/types/entry';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EraserLine from 'react-native-remix-icon/src/icons/EraserLine';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/showToast';
import { useCan } from '@/features/auth/useCan';
import { announceFailure } from '@/features/sync/announceFailure';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useLineActions } from '@/features/sync/useLineActions';
import { wordProblem } from '@/i18n/wordProblem';
import { themedStyles } from '@/theme/themedStyles';
import { AnonymizeDialog } from './AnonymizeDialog';
import { EraseDialog } from './EraseDialog';
import { useErasure } from './useErasure';

/** At the foot of a guest's page, away from the everyday actions. */
export function GuestPrivacy({ entry }: { entry: Entry }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('privacy');
  const canAnonymize = useCan('anonymize');
  const canErase = useCan('managePrivacy');
  const isOnline = useIsOnline();
  const actions = useLineActions();
  const erasure = useErasure();
  const [isAsking, setAsking] = useState(false);
  const anonymizing = useMutation({
    mutationFn: () => actions.bulk([entry], 'anonymize'),
    onError: announceFailure,
    onSuccess: ({ skips: [skip] }) =>
      showToast(
        skip
          ? { tone: 'warning', message: wordProblem(skip) }
          : { tone: 'success', message: t('anonymize.done') },
      ),
  });
  const finding = useMutation({
    mutationFn: () => erasure.find(entry.phone ?? ''),
    onError: announceFailure,
    onSuccess: (isKnown) => {
      if (!isKnown) showToast({ tone: 'neutral', message: t('erase.none') });
    },
  });

  if (!canAnonymize || entry.anonymized) return null;
  const look = { variant: 'outline', tone: 'danger', style: styles.button } as const;
  return (
    <View style={styles.buttons}>
      <Button
        {...look}
        icon={EraserLine}
        label={t('anonymize.label')}
        busy={anonymizing.isPending}
        disabled={!isOnline}
        onPress={() => setAsking(true)}
      />
      {canErase && entry.phone !== null && (
        <Button
          {...look}
          label={t('erase.label')}
          busy={finding.isPending || erasure.isErasing}
          disabled={!isOnline}
          onPress={() => finding.mutate()}
        />
      )}
      {isAsking && (
        <AnonymizeDialog
          entries={[entry]}
          onConfirm={() => anonymizing.mutate()}
          onClose={() => setAsking(false)}
        />
      )}
      <EraseDialog erasure={erasure} />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
}));
