import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import ArrowRightSLine from 'react-native-remix-icon/src/icons/ArrowRightSLine';
import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: Glyph;
  label: string;
  /** Beside the label. */
  badge?: ReactNode;
  detail?: string;
  /** Below the detail. */
  children?: ReactNode;
  tone?: Tone;
  /** A chevron unless replaced; null for none. */
  trailingIcon?: Glyph | null;
  /** For a sheet, where a shadow alone would not set it off. */
  outlined?: boolean;
}

/** An email has no spaces, so it is given places to wrap: before its @ and the dots ahead of that. */
function wrappable(words: string): string {
  return words.replace(/@|\.(?=\S*@)/g, '\u200B$&');
}

export function MenuCard({
  icon,
  label,
  badge,
  detail,
  children,
  tone,
  trailingIcon = ArrowRightSLine,
  outlined,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={[styles.card, outlined && styles.outlined, style]} {...rest}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.words}>
        <View style={styles.heading}>
          <AppText variant="heading" style={styles.label}>
            {wrappable(label)}
          </AppText>
          {badge}
        </View>
        {detail !== undefined && (
          <AppText variant="caption" color="textMuted">
            {wrappable(detail)}
          </AppText>
        )}
        {children}
      </View>
      {trailingIcon && <Icon icon={trailingIcon} size={24} color="textMuted" />}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  outlined: { borderWidth: 1, borderColor: colors.divider },
  words: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flexShrink: 1 },
}));
