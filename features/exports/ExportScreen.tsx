import { useQuery } from '@tanstack/react-query';
import { EXPORT_FORMATS, EXPORT_TYPES, type ExportChoice } from '@turnlark/rules/schemas/exports';
import type { DayRange } from '@turnlark/rules/types/analytics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BarChart2Line from 'react-native-remix-icon/src/icons/BarChart2Line';
import FileExcel2Line from 'react-native-remix-icon/src/icons/FileExcel2Line';
import FileTextLine from 'react-native-remix-icon/src/icons/FileTextLine';
import GroupLine from 'react-native-remix-icon/src/icons/GroupLine';
import { FormPage } from '@/components/layout/FormPage';
import { AppText } from '@/components/ui/AppText';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { RangePicker } from '@/features/analytics/RangePicker';
import { useDayRange } from '@/features/analytics/useDayRange';
import { wordRange } from '@/features/analytics/wordDates';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { RequirePermission } from '@/features/shell/RequirePermission';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { themedStyles } from '@/theme/themedStyles';
import { ChoiceCards } from './ChoiceCards';
import { ExportActions } from './ExportActions';
import { useStartingDays } from './useStartingDays';

const ICONS = { guests: GroupLine, report: BarChart2Line, xlsx: FileExcel2Line, csv: FileTextLine };

function ExportForm({ startingDays }: { startingDays?: Partial<DayRange> }): ReactElement {
  const { t } = useTranslation('exporting');
  const styles = useStyles();
  const { api } = useServices();
  const { id, name } = useCurrentLocation();
  const days = useDayRange(startingDays);
  const [type, setType] = useState<ExportChoice['type']>('guests');
  const [format, setFormat] = useState<ExportChoice['format']>('xlsx');
  const { data: counted } = useQuery({
    queryKey: ['exportable', id, days.range],
    queryFn: () => api.call('countExportable', { id, input: days.range }),
    enabled: useIsOnline(),
    gcTime: 0,
  });
  const choice = { ...days.range, type, format };
  const range = wordRange(days.range);

  return (
    <FormPage
      back
      title={t('title')}
      subtitle={name}
      // The key drops the outcome of an earlier choice.
      footer={
        <ExportActions key={JSON.stringify(choice)} choice={choice} guests={counted?.count} />
      }
    >
      <View style={styles.days}>
        <SectionHeading>{t('days')}</SectionHeading>
        <RangePicker {...days} />
        <AppText aria-live="polite" variant="small" color="textMuted">
          {counted ? t('counted', { range, count: counted.count }) : range}
        </AppText>
      </View>
      <ChoiceCards
        label={t('type.label')}
        options={EXPORT_TYPES.map((value) => ({
          value,
          icon: ICONS[value],
          label: t(`type.${value}`),
          detail: t(`type.${value}Detail`),
        }))}
        value={type}
        onChange={setType}
      />
      <ChoiceCards
        label={t('format.label')}
        options={EXPORT_FORMATS.map((value) => ({
          value,
          icon: ICONS[value],
          label: t(`format.${value}`),
          detail: t(`format.${value}Detail`),
        }))}
        value={format}
        onChange={setFormat}
      />
    </FormPage>
  );
}

export function ExportScreen(): ReactElement {
  const { id } = useCurrentLocation();
  const startingDays = useStartingDays();
  return (
    <RequirePermission key={id} to="useReports">
      <ExportForm key={startingDays ? 'known' : 'loading'} startingDays={startingDays} />
    </RequirePermission>
  );
}

const useStyles = themedStyles(({ space }) => ({ days: { gap: space.xs } }));
