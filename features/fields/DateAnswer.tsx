import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import { DateField } from '@/components/pickers/DateField';
import type { PickerProps } from '@/components/pickers/types';
import { IconButton } from '@/components/ui/IconButton';
import { themedStyles } from '@/theme/themedStyles';

/** A date that can be taken back, which a phone's own picker does not allow. */
export function DateAnswer(picker: PickerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('fields');
  const { label, value, onChange } = picker;
  return (
    <View style={styles.row}>
      <View style={styles.picker}>
        <DateField {...picker} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon={CloseLine}
            label={t('clearDate', { label })}
            variant="tinted"
            tone="neutral"
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space, typography }) => ({
  row: { flexDirection: 'row', gap: space.sm },
  picker: { flex: 1 },
  clear: { marginTop: typography.label.lineHeight + space.sm },
}));
