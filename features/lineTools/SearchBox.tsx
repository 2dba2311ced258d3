import { LIMITS } from '@turnlark/rules/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import SearchLine from 'react-native-remix-icon/src/icons/SearchLine';
import { useFieldStyles } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { useHoldAlerts } from '@/features/alerts/useHoldAlerts';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import { useLineFilter } from './useLineFilter';

/** Takes the title's place in the band. */
export function SearchBox(): ReactElement {
  const styles = useStyles();
  const field = useFieldStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('lineTools', { keyPrefix: 'search' });
  const { search, narrow } = useLineFilter();
  useHoldAlerts();
  return (
    <View style={styles.box}>
      <TextInput
        autoFocus
        aria-label={t('label')}
        placeholder={t('placeholder')}
        placeholderTextColor={colors.placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.nameLength}
        value={search}
        onChangeText={(typed) => narrow({ search: typed })}
        style={[field.text, styles.input]}
      />
      <View style={styles.icon}>
        <Icon icon={SearchLine} color="textMuted" />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  box: { justifyContent: 'center' },
  input: {
    minHeight: size.target,
    paddingLeft: 40,
    paddingRight: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
}));
