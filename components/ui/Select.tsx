import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import ArrowDownSLine from 'react-native-remix-icon/src/icons/ArrowDownSLine';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import type { Option } from './ChipRow';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';

export interface SelectProps extends FieldProps {
  /** `keywords` is searched in place of the label. */
  options: readonly (Option & { keywords?: string })[];
  value: string | undefined;
  onChange: (value: string) => void;
}

/** A searchable list. The current choice comes first, so it is in view when the list opens. */
export function Select({
  options,
  value,
  onChange,
  label,
  help,
  error,
}: SelectProps): ReactElement {
  const styles = useStyles();
  const field = useFieldStyles();
  const { colors, tones } = useTheme();
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const rows = options
    .map((option) => ({ keywords: option.label, ...option }))
    .sort((a, b) => Number(b.value === value) - Number(a.value === value));
  return (
    <Field label={label} help={help} error={error}>
      <Dropdown
        data={rows}
        labelField="label"
        valueField="value"
        searchField="keywords"
        value={value}
        onChange={(option: Option) => onChange(option.value)}
        onFocus={() => setOpen(true)}
        onBlur={() => setOpen(false)}
        search
        mode="auto"
        inverted={false}
        autoScroll={false}
        accessibilityLabel={t('chosen', { label, value: chosen?.label ?? t('choose') })}
        placeholder={t('choose')}
        activeColor={tones.brand.tint}
        style={[field.box, styles.box, open && field.focused, Boolean(error) && field.invalid]}
        containerStyle={styles.list}
        selectedTextStyle={[field.text, styles.chosen]}
        placeholderStyle={[field.text, styles.chosen, { color: colors.placeholder }]}
        renderRightIcon={() => <Icon icon={ArrowDownSLine} size={24} color="textMuted" />}
        renderInputSearch={(search) => (
          <TextInput
            autoFocus
            autoCorrect={false}
            aria-label={t('search')}
            placeholder={t('search')}
            placeholderTextColor={colors.placeholder}
            onChangeText={search}
            style={[field.box, field.text, field.focused, styles.search]}
          />
        )}
        renderItem={(option: Option, selected) => (
          <View style={styles.option}>
            <AppText style={styles.optionLabel}>{option.label}</AppText>
            {selected && <Icon icon={CheckLine} color="brand" />}
          </View>
        )}
        flatListProps={{
          ListEmptyComponent: (
            <AppText color="textMuted" style={styles.option}>
              {t('noMatches')}
            </AppText>
          ),
        }}
      />
    </Field>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow, size, space }) => ({
  box: { paddingHorizontal: space.md },
  chosen: { paddingVertical: space.md },
  list: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.row,
    backgroundColor: colors.surface,
    boxShadow: shadow.floating,
    overflow: 'hidden',
  },
  search: { margin: space.sm, paddingHorizontal: space.md },
  option: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  optionLabel: { flex: 1 },
}));
