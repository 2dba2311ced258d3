import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import InformationLine from 'react-native-remix-icon/src/icons/InformationLine';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { TopicProps } from '../SettingsForm';
import { useList } from '../useList';
import { USUAL_HOURS, type CleanHours, type HoursDraft } from './hoursDraft';
import { daysOff, type Shift } from './schedule';
import { ShiftEditor } from './ShiftEditor';
import { useWeek } from './useWeek';

export function WeeklyHours({ control }: TopicProps<HoursDraft, CleanHours>): ReactElement | null {
  const { t } = useTranslation('settings', { keyPrefix: 'limits' });
  const week = useWeek();
  const list = useList<Shift, HoursDraft, CleanHours>({ control, name: 'shifts' });
  const hasHours = useWatch({ control, name: 'hasHours' });
  if (!hasHours) return null;

  const off = daysOff(list.items);
  const offNames = week.filter(({ day }) => off.includes(day)).map(({ long }) => long);
  return (
    <>
      {list.items.map((shift, index) => (
        <ShiftEditor
          key={index}
          shift={shift}
          number={index + 1}
          errors={list.errorsAt(index)}
          faultRef={list.faultRefAt(index)}
          onChange={(changes) => list.change(index, changes)}
          onRemove={list.items.length > 1 ? () => list.remove(index) : undefined}
        />
      ))}
      {list.error !== undefined && <Notice message={list.error} />}
      {off.length > 0 && (
        <Notice
          tone="neutral"
          icon={InformationLine}
          message={t('closedOn', { days: offNames.join(', ') })}
        />
      )}
      <Button
        icon={AddLine}
        label={t('add')}
        variant="tinted"
        onPress={() => list.add({ days: off, ...USUAL_HOURS })}
      />
    </>
  );
}
