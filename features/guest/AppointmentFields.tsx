import { isIsoTime } from '@turnlark/rules/time';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SubmitContext } from '@/components/form/SubmitContext';
import { DateField } from '@/components/pickers/DateField';
import { TimeField } from '@/components/pickers/TimeField';
import type { PickerProps } from '@/components/pickers/types';
import { AppText } from '@/components/ui/AppText';
import { themedStyles } from '@/theme/themedStyles';
import { useToday } from './useToday';
import { useZoneNote } from './useZoneNote';

type Props = Pick<PickerProps, 'value' | 'onChange' | 'error' | 'ref'>;

/** Edits "2027-03-01T19:30" as a date and a time. An error goes to the half that is wrong. */
export function AppointmentFields({ value, onChange, error, ref }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('pickers');
  const submit = use(SubmitContext);
  const today = useToday();
  const [day = '', time = ''] = value.split('T');
  const hasDay = isIsoTime(`${day}T00:00`);
  const isDayWrong = !hasDay || day < today;
  const zoneNote = useZoneNote(isDayWrong ? today : day);
  const dayError = error && (hasDay ? error : t('dateMissing'));
  const timeError = error && (time ? error : t('timeMissing'));
  return (
    <View style={styles.fields}>
      <View style={styles.halves}>
        <View style={styles.half}>
          <DateField
            label={t('date')}
            value={day}
            min={today}
            onChange={(picked) => onChange(`${picked}T${time}`)}
            onSubmit={submit}
            ref={isDayWrong ? ref : undefined}
            error={isDayWrong ? dayError : undefined}
          />
        </View>
        <View style={styles.half}>
          <TimeField
            label={t('time')}
            value={time}
            onChange={(picked) => onChange(`${day}T${picked}`)}
            onSubmit={submit}
            ref={isDayWrong ? undefined : ref}
            error={isDayWrong ? undefined : timeError}
          />
        </View>
      </View>
      {zoneNote !== undefined && (
        <AppText variant="caption" color="textMuted">
          {zoneNote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  fields: { gap: 6 },
  halves: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexBasis: 150 },
}));
