import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ChipRow } from '@/components/ui/ChipRow';
import { themedStyles } from '@/theme/themedStyles';
import { PARTY_SIZES, type PartySize } from './partySizes';
import { useLineFilter } from './useLineFilter';

const SIZES = Object.keys(PARTY_SIZES) as PartySize[];

export function PartySizeChips(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('lineTools', { keyPrefix: 'partySize' });
  const { partySize, narrow } = useLineFilter();
  const options = SIZES.map((value) => ({
    value,
    label: t(value === 'any' || value === 'large' ? value : 'range', PARTY_SIZES[value]),
  }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      <AppText aria-hidden variant="label" color="textMuted">
        {t('short')}
      </AppText>
      <ChipRow
        kind="radio"
        label={t('label')}
        options={options}
        value={partySize}
        onChange={(size) => narrow({ partySize: size })}
      />
    </ScrollView>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
}));
