import { useMutation } from '@tanstack/react-query';
import type { ApiKey } from '@turnlark/rules/types/apiKeys';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DeleteBinLine from 'react-native-remix-icon/src/icons/DeleteBinLine';
import Key2Line from 'react-native-remix-icon/src/icons/Key2Line';
import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { showToast } from '@/components/ui/showToast';
import { useLocalTime } from '@/features/guest/useLocalTime';
import { announceFailure } from '@/features/sync/announceFailure';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { themedStyles } from '@/theme/themedStyles';
import { useRefreshApiKeys } from './useApiKeys';

interface Props {
  apiKey: ApiKey;
  onRevoked: () => void;
}

export function KeyRow({ apiKey, onRevoked }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('integrations');
  const { api } = useServices();
  const isOnline = useIsOnline();
  const localTime = useLocalTime();
  const refresh = useRefreshApiKeys();
  const [isAsking, setAsking] = useState(false);
  const { id, name, ending, lastUsedAt } = apiKey;
  const revoke = useMutation({
    mutationFn: () => api.call('revokeApiKey', { id }),
    onSuccess: () => {
      showToast({ tone: 'success', message: t('revoke.done') });
      onRevoked();
    },
    onError: announceFailure,
    onSettled: refresh,
  });

  function confirm(): void {
    setAsking(false);
    revoke.mutate();
  }

  return (
    <View role="listitem" style={styles.row}>
      <IconTile icon={Key2Line} />
      <View style={styles.words}>
        <AppText variant="heading">{name}</AppText>
        <View style={styles.facts}>
          <AppText variant="caption" color="textMuted">
            {t('keys.ending', { ending })}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {lastUsedAt ? t('keys.used', { time: localTime(lastUsedAt) }) : t('keys.unused')}
          </AppText>
        </View>
      </View>
      <IconButton
        icon={DeleteBinLine}
        label={t('revoke.open', { name })}
        variant="plain"
        tone="danger"
        busy={revoke.isPending}
        disabled={!isOnline}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        tone="danger"
        title={t('revoke.question')}
        message={t('revoke.warning', { name })}
        confirmLabel={t('revoke.confirm')}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  words: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
}));
