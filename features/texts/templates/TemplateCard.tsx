import { wordingOf } from '@turnlark/rules/texts/templates';
import type { TemplateKind } from '@turnlark/rules/types/message';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AlarmLine from 'react-native-remix-icon/src/icons/AlarmLine';
import CalendarCheckLine from 'react-native-remix-icon/src/icons/CalendarCheckLine';
import HeartLine from 'react-native-remix-icon/src/icons/HeartLine';
import Notification3Line from 'react-native-remix-icon/src/icons/Notification3Line';
import UserAddLine from 'react-native-remix-icon/src/icons/UserAddLine';
import WalkLine from 'react-native-remix-icon/src/icons/WalkLine';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import type { Glyph } from '@/components/ui/Icon';
import { MenuCard } from '@/components/ui/MenuCard';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { themedStyles } from '@/theme/themedStyles';
import { isAutomatic, isOn, triggerOf } from './triggers';
import { useDuration } from './useDuration';
import { useSampleText } from './useSampleText';

const ICONS: Record<TemplateKind, Glyph> = {
  join: UserAddLine,
  close: WalkLine,
  ready: Notification3Line,
  followup: HeartLine,
  booking: CalendarCheckLine,
  reminder: AlarmLine,
};

export function TemplateCard({ kind }: { kind: TemplateKind }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['texts', 'settings']);
  const location = useCurrentLocation();
  const sampleText = useSampleText();
  const wordDuration = useDuration();
  const on = isOn(kind, location);
  const position = kind === 'close' ? location.gettingClosePosition : undefined;

  function wordWhen(): string {
    if (!isAutomatic(kind)) return t(`kinds.${kind}.when`);
    const trigger = triggerOf(kind, location);
    if (trigger === null) return t(`kinds.${kind}.off`);
    if (kind === 'close') return t('kinds.close.when', { position: trigger });
    return t(`kinds.${kind}.when`, { duration: wordDuration(trigger) });
  }

  return (
    <MenuCard
      icon={ICONS[kind]}
      tone={on ? 'brand' : 'neutral'}
      label={t(`kinds.${kind}.title`)}
      badge={
        <Badge label={t(on ? 'settings:on' : 'settings:off')} tone={on ? 'success' : 'neutral'} />
      }
      detail={wordWhen()}
      onPress={() => router.push(`/settings/templates/${kind}`)}
    >
      <AppText variant="small" color="textSecondary" numberOfLines={2} style={styles.excerpt}>
        {sampleText(kind, wordingOf(kind, location), position)}
      </AppText>
    </MenuCard>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  excerpt: {
    marginTop: space.sm,
    paddingLeft: space.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.divider,
  },
}));
