import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { formatInZone } from '@turnlark/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import CalendarLine from 'react-native-remix-icon/src/icons/CalendarLine';
import TimeLine from 'react-native-remix-icon/src/icons/TimeLine';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import { AppText } from '../ui/AppText';
import { Field, useFieldStyles } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import type { PickerFieldProps } from './types';

/** Has no clock changes, so the device's own zone can neither shift nor skip a value. */
const PICKER_ZONE = 'UTC';

const MODES = {
  date: {
    icon: CalendarLine,
    toDate: (day: string): Date => new Date(`${day}T12:00Z`),
    toValue: (date: Date): string => date.toISOString().slice(0, 10),
  },
  time: {
    icon: TimeLine,
    toDate: (time: string): Date => new Date(`2000-01-01T${time}Z`),
    toValue: (date: Date): string => date.toISOString().slice(11, 16),
  },
};

/** The system's picker: a compact one in place on iOS, a dialog on Android. */
export function PickerField(props: PickerFieldProps): ReactElement {
  const { mode, label, help, error, value, min, onChange } = props;
  const styles = useStyles();
  const field = useFieldStyles();
  const { colors } = useTheme();
  const { t, i18n } = useTranslation();
  const { icon, toDate, toValue } = MODES[mode];
  const picker = {
    mode,
    value: value ? toDate(value) : new Date(),
    minimumDate: min ? new Date(min) : undefined,
    timeZoneName: PICKER_ZONE,
    onChange: ({ type }: DateTimePickerEvent, date?: Date): void => {
      if (type === 'set' && date) onChange(toValue(date));
    },
  };
  const shown = value
    ? formatInZone(picker.value.toISOString(), PICKER_ZONE, mode, i18n.language)
    : t('choose');

  function open(): void {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    // The compact picker cannot be blank, so it appears with its first value.
    else onChange(toValue(picker.value));
  }

  return (
    <Field label={label} help={help} error={error}>
      {Platform.OS === 'ios' && value ? (
        <DateTimePicker
          {...picker}
          display="compact"
          locale={i18n.language}
          accessibilityLabel={label}
          accentColor={colors.brand}
          style={styles.compact}
        />
      ) : (
        <Touchable
          aria-label={t('chosen', { label, value: shown })}
          accessibilityHint={error ?? help}
          onPress={open}
          style={[field.box, styles.row, Boolean(error) && field.invalid]}
        >
          <AppText style={styles.value}>{shown}</AppText>
          <Icon icon={icon} color="textMuted" />
        </Touchable>
      )}
    </Field>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  compact: { alignSelf: 'flex-start', minHeight: size.target },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  value: { flex: 1 },
}));
