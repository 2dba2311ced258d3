import { callingCode } from '@turnlark/rules/phones';
import type { Country } from '@turnlark/rules/types/location';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { themedStyles } from '@/theme/themedStyles';

/** Shows, inside a phone field, which country a number without a prefix is read in. */
export function CountryPrefix({ country }: { country: Country }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guest');
  return (
    <View style={styles.prefix}>
      <AppText variant="label" color="textMuted">
        {t('form.country', { country, code: callingCode(country) })}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  prefix: { paddingHorizontal: space.md, borderRightWidth: 1, borderRightColor: colors.divider },
}));
