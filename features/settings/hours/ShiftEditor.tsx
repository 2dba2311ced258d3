import { passesMidnight } from '@turnlark/rules/line/opening';
import { use, type ReactElement } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DeleteBinLine from 'react-native-remix-icon/src/icons/DeleteBinLine';
import MoonLine from 'react-native-remix-icon/src/icons/MoonLine';
import { SubmitContext } from '@/components/form/SubmitContext';
import { TimeField } from '@/components/pickers/TimeField';
import { Badge } from '@/components/ui/Badge';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { themedStyles } from '@/theme/themedStyles';
import type { ItemErrors } from '../useList';
import { DayToggles } from './DayToggles';
import type { Shift } from './schedule';

interface Props {
  shift: Shift;
  /** From 1, to tell the sets of hours apart for screen readers. */
  number: number;
  errors?: ItemErrors<Shift>;
  /** Is given the input nearest to the first error. */
  faultRef?: RefCallBack;
  onChange: (changes: Partial<Shift>) => void;
  onRemove?: () => void;
}

export function ShiftEditor({
  shift,
  number,
  errors,
  faultRef,
  onChange,
  onRemove,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('settings', { keyPrefix: 'limits' });
  const submit = use(SubmitContext);
  const faultyEdge = errors?.closes && !errors.opens ? 'closes' : 'opens';
  return (
    <View role="group" aria-label={t('shift', { number })} style={styles.shift}>
      <Field label={t('days')} error={errors?.days}>
        <DayToggles days={shift.days} onChange={(days) => onChange({ days })} />
      </Field>
      <View style={styles.times}>
        {(['opens', 'closes'] as const).map((edge) => (
          <View key={edge} style={styles.time}>
            <TimeField
              ref={edge === faultyEdge ? faultRef : undefined}
              label={t(edge)}
              value={shift[edge]}
              error={errors?.[edge]}
              onChange={(time) => onChange({ [edge]: time })}
              onSubmit={submit}
            />
          </View>
        ))}
      </View>
      {shift.closes !== '' && passesMidnight(shift) && (
        <View style={styles.note}>
          <Badge
            icon={MoonLine}
            tone="brand"
            label={t(shift.opens === shift.closes ? 'allDay' : 'nextDay')}
          />
        </View>
      )}
      {onRemove && (
        <IconButton
          icon={DeleteBinLine}
          label={t('remove')}
          variant="plain"
          tone="neutral"
          onPress={onRemove}
          style={styles.remove}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  shift: {
    gap: space.md,
    paddingTop: space.lg + space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  time: { flexGrow: 1, flexBasis: 140 },
  note: { alignItems: 'flex-start' },
  remove: { position: 'absolute', top: 0, right: 0 },
}));
