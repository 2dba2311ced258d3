import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type Glyph } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import { wordChange } from './wordFigures';

interface Props {
  label: string;
  icon: Glyph;
  tone: Tone;
  value: number | null;
  previous: number | null;
  word: (value: number) => string;
}

export function FigureTile({ label, icon, tone, value, previous, word }: Props): ReactElement {
  const styles = useStyles();
  const { ink, tint } = useTheme().tones[tone];
  const { t } = useTranslation('analytics');
  return (
    <View role="group" aria-label={label} style={[styles.tile, { backgroundColor: tint }]}>
      <View style={styles.top}>
        <View style={[styles.square, { backgroundColor: ink }]}>
          <Icon icon={icon} size={18} color="surface" />
        </View>
        <AppText variant="title" tone={tone}>
          {value === null ? t('figure.none') : word(value)}
        </AppText>
      </View>
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
      <AppText variant="meta" color="textSecondary">
        {wordChange(value, previous, word)}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  tile: { flexGrow: 1, padding: space.md, borderRadius: radius.control },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: space.sm,
  },
  square: { padding: 7, borderRadius: radius.chip },
}));
