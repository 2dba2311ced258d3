import type { PastDraw } from '@turnlark/rules/types/shift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import UserStarLine from 'react-native-remix-icon/src/icons/UserStarLine';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { guestName } from '@/features/guest/guestName';
import { themedStyles } from '@/theme/themedStyles';

export function WinnerRow({ winner }: { winner: PastDraw['winners'][number] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guest');
  const { name, ticket, partySize, status } = winner;
  const facts = [t('party', { size: partySize }), name && ticket && t('ticket', { ticket })];
  return (
    <View role="listitem" style={styles.row}>
      <IconTile icon={UserStarLine} />
      <View style={styles.words}>
        <AppText variant="heading">{guestName(winner)}</AppText>
        <AppText variant="caption" color="textMuted">
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {status !== 'waiting' && <Badge label={t(`status.${status}`)} />}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 6 },
  words: { flex: 1 },
}));
