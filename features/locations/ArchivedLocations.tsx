import type { LocationSummary } from '@turnlark/rules/types/location';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArchiveLine from 'react-native-remix-icon/src/icons/ArchiveLine';
import InboxUnarchiveLine from 'react-native-remix-icon/src/icons/InboxUnarchiveLine';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { MenuSection } from '@/components/ui/MenuSection';
import { Notice } from '@/components/ui/Notice';
import { useLocations } from '@/features/session/useLocations';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { wordProblem } from '@/i18n/wordProblem';
import { problemOf } from '@/services/api/ApiError';
import { themedStyles } from '@/theme/themedStyles';
import { useArchiving } from './useArchiving';
import { useSummaries } from './useSummaries';

function ArchivedCard({ id, name, retentionDays: count }: LocationSummary): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('locations');
  const isOnline = useIsOnline();
  const unarchiving = useArchiving('unarchive');
  return (
    <Card role="group" aria-label={name}>
      <View style={styles.row}>
        <IconTile icon={ArchiveLine} tone="neutral" />
        <View style={styles.words}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="caption" color="textMuted">
            {count === null ? t('archived.kept') : t('archived.purged', { count })}
          </AppText>
        </View>
      </View>
      <Button
        icon={InboxUnarchiveLine}
        label={t('unarchive.label')}
        variant="tinted"
        disabled={!isOnline}
        busy={unarchiving.isPending}
        onPress={() => unarchiving.mutate(id)}
      />
    </Card>
  );
}

export function ArchivedLocations(): ReactElement | null {
  const { t } = useTranslation('locations');
  const { data, error } = useSummaries();
  const { data: active = [] } = useLocations();
  if (!data) return error && <Notice tone="warning" message={wordProblem(problemOf(error))} />;
  // The two lists refresh apart, and a location must not show in both meanwhile.
  const archived = data.filter(
    (summary) => summary.archived && !active.some(({ id }) => id === summary.id),
  );
  if (archived.length === 0) return null;
  return (
    <MenuSection title={t('archived.title')}>
      {archived.map((summary) => (
        <ArchivedCard key={summary.id} {...summary} />
      ))}
    </MenuSection>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
}));
