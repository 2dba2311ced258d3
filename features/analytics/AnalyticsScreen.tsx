import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Download2Line from 'react-native-remix-icon/src/icons/Download2Line';
import { Page } from '@/components/layout/Page';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { useToday } from '@/features/guest/useToday';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useLocations } from '@/features/session/useLocations';
import { RequirePermission } from '@/features/shell/RequirePermission';
import { themedStyles } from '@/theme/themedStyles';
import { RangePicker } from './RangePicker';
import { ReportState } from './ReportState';
import { useDayRange } from './useDayRange';
import { wordRange } from './wordDates';

const SCOPES = ['here', 'all'] as const;

export function AnalyticsScreen(): ReactElement {
  return (
    <RequirePermission to="useReports">
      <AnalyticsPage />
    </RequirePermission>
  );
}

function AnalyticsPage(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('analytics');
  const location = useCurrentLocation();
  const locations = useLocations().data ?? [];
  const today = useToday();
  const choice = useDayRange();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('here');
  const hasSeveral = locations.length > 1;
  const showsAll = hasSeveral && scope === 'all';
  return (
    <Page
      title={t('title')}
      subtitle={t('subtitle', {
        place: showsAll ? t('scope.all') : location.name,
        range: wordRange(choice.range, today),
      })}
      actions={
        <IconButton
          icon={Download2Line}
          label={t('export')}
          onPress={() => router.push({ pathname: '/export', params: { ...choice.range } })}
        />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.filters}>
          <View style={styles.filter}>
            <RangePicker {...choice} />
          </View>
          {hasSeveral && (
            <View style={styles.filter}>
              <ChipRow
                kind="radio"
                label={t('scope.label')}
                options={SCOPES.map((value) => ({ value, label: t(`scope.${value}`) }))}
                value={scope}
                onChange={setScope}
              />
            </View>
          )}
        </View>
        <ReportState
          locationId={showsAll ? null : location.id}
          range={choice.range}
          longTerm={(showsAll ? locations : [location]).every(({ longTerm }) => longTerm)}
        />
      </ScrollView>
    </Page>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.dashboard,
    alignSelf: 'center',
    gap: space.md,
    padding: space.lg,
    paddingTop: space.sm,
  },
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.xl,
  },
  filter: { maxWidth: '100%' },
}));
