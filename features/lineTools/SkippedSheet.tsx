import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { listGuests } from '@/features/sync/listGuests';
import { wordReason } from '@/features/sync/wordReason';
import { themedStyles } from '@/theme/themedStyles';
import type { BulkRunner } from './useBulkAction';

/** Who a bulk action skipped, grouped by why. */
export function SkippedSheet({ bulk }: { bulk: BulkRunner }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation(['lineTools', 'guest']);
  if (!bulk.report) return null;
  const { summary, skips, undo } = bulk.report;
  const reasons = new Map(skips.map(({ reason }) => [reason.code, reason]));
  const groups = [...reasons.values()].map((reason) => ({
    reason,
    entries: skips.filter((skip) => skip.reason.code === reason.code).map(({ entry }) => entry),
  }));

  function closeAndUndo(): void {
    bulk.closeReport();
    undo?.();
  }

  const buttons = (
    <>
      {undo && <Button label={t('guest:undo')} variant="tinted" onPress={closeAndUndo} />}
      <Button label={t('bulk.ok')} onPress={bulk.closeReport} />
    </>
  );
  return (
    <Sheet visible title={summary} footer={buttons} onClose={bulk.closeReport}>
      {groups.map(({ reason, entries }) => (
        <View key={reason.code} style={styles.group}>
          <IconTile icon={ErrorWarningLine} tone="warning" />
          <View style={styles.words}>
            <AppText variant="heading">{listGuests(entries)}</AppText>
            <AppText variant="small" color="textMuted">
              {wordReason(reason, entries)}
            </AppText>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const useStyles = themedStyles(({ space }) => ({
  group: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
}));
