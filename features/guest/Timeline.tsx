import type { AuditAction, AuditEvent } from '@turnlark/rules/types/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import { useLocalTime } from './useLocalTime';
import { wordEvent } from './wordEvent';

const TONES: Partial<Record<AuditAction, Tone>> = {
  confirm: 'success',
  serve: 'success',
  moreTime: 'warning',
  noShow: 'warning',
  cancel: 'danger',
};

/** What happened to a guest, oldest first, with who did it and when. */
export function Timeline({ history }: { history: AuditEvent[] }): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const { t } = useTranslation('guest');
  const localTime = useLocalTime();
  return (
    <View role="list" aria-label={t('record.history')}>
      {history.map(({ id, action, detail, actor, at }, index) => (
        <View key={id} role="listitem" style={styles.event}>
          <View style={styles.track}>
            <View style={[styles.dot, { backgroundColor: tones[TONES[action] ?? 'brand'].ink }]} />
            {index < history.length - 1 && <View style={styles.link} />}
          </View>
          <View style={styles.words}>
            <AppText variant="label">{wordEvent({ action, detail }, localTime)}</AppText>
            <AppText variant="caption" color="textMuted">
              {t(`by.${actor === 'guest' || actor === 'system' ? actor : 'member'}`, {
                time: localTime(at),
                member: actor,
              })}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  event: { flexDirection: 'row', gap: space.md },
  track: { alignItems: 'center', gap: space.xs, paddingTop: space.xs, paddingLeft: space.xs },
  dot: { width: 12, height: 12, borderRadius: radius.pill },
  link: { flex: 1, width: 2, backgroundColor: colors.divider },
  words: { flex: 1, paddingBottom: space.lg },
}));
