import { copiedSettings } from '@turnlark/rules/locations';
import type { Location } from '@turnlark/rules/types/location';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { themedStyles } from '@/theme/themedStyles';
import { useTopics, type Topic } from '../useTopics';

const COPIED: Topic[] = [
  'details',
  'limits',
  'fields',
  'waiver',
  'geofence',
  'notifications',
  'templates',
  'room',
  'display',
];

/** Each topic as the copy would leave it, over what it says now. */
export function Replacements({
  source,
  target,
}: Record<'source' | 'target', Location>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('settings', { keyPrefix: 'copy' });
  const summarize = useTopics();
  const result = {
    ...target,
    ...copiedSettings(source, target),
    fields: source.fields,
    templates: source.templates,
  };
  return (
    <Card title={t('after')}>
      {COPIED.map((topic) => {
        const { icon, label, detail } = summarize(topic, result);
        const now = summarize(topic, target).detail;
        return (
          <View key={topic} style={styles.row}>
            <IconTile icon={icon} size={32} />
            <View style={styles.words}>
              <AppText variant="label">{label}</AppText>
              <AppText variant="small" color="textSecondary">
                {detail}
              </AppText>
              {now !== detail && (
                <AppText variant="caption" tone="warning">
                  {t('replaces', { now })}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
      <AppText variant="caption" color="textMuted">
        {t('rest')}
      </AppText>
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
}));
