import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { themedStyles } from '@/theme/themedStyles';
import { highest, type Plot } from './points';
import { useWidth } from './useWidth';
import { WEEKDAYS, wordWeekday } from './wordDates';

const DAY_LABEL_WIDTH = 34;
const HOUR_LABEL_WIDTH = 46;
const KEY_SHARES = [0.1, 0.3, 0.55, 0.8, 1];

/** Its points run through the hours of Monday, then Tuesday's, and so on. */
export function Heatmap({ points, chosen, onChoose }: Plot): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('analytics');
  const { fontScale } = useWindowDimensions();
  const [width, measure] = useWidth();
  const columns = points.length / WEEKDAYS.length;
  const most = highest(points);
  const labelWidth = DAY_LABEL_WIDTH * fontScale;
  const span = width ? Math.ceil((HOUR_LABEL_WIDTH * fontScale * columns) / width) : columns;
  const labelled = points.filter((_, column) => column % span === 0 && column + span <= columns);
  return (
    <View>
      {WEEKDAYS.map((weekday) => (
        <View key={weekday} style={styles.row}>
          <AppText variant="meta" color="textMuted" style={{ width: labelWidth }}>
            {wordWeekday(weekday)}
          </AppText>
          {points.slice(weekday * columns, (weekday + 1) * columns).map((point, column) => (
            <View
              key={point.name}
              // Not a Pressable: the keyboard stops once on the whole chart, not on each cell.
              onStartShouldSetResponder={() => true}
              onResponderRelease={() => onChoose(weekday * columns + column)}
              style={[styles.cell, point === points[chosen] && styles.chosen]}
            >
              <Shade share={(point.value ?? 0) / most} />
            </View>
          ))}
        </View>
      ))}
      <View onLayout={measure} style={[styles.hours, { marginLeft: labelWidth }]}>
        {labelled.map(({ tick }) => (
          <AppText
            key={tick}
            variant="meta"
            color="textMuted"
            style={{ width: `${(100 * span) / columns}%` }}
          >
            {tick}
          </AppText>
        ))}
      </View>
      <View style={styles.key}>
        <AppText variant="meta" color="textMuted">
          {t('peak.fewer')}
        </AppText>
        {KEY_SHARES.map((share) => (
          <View key={share} style={styles.swatch}>
            <Shade share={share} />
          </View>
        ))}
        <AppText variant="meta" color="textMuted">
          {t('peak.more')}
        </AppText>
      </View>
    </View>
  );
}

/** Even one guest must look different from none. */
const FAINTEST = 0.15;

function Shade({ share }: { share: number }): ReactElement {
  const styles = useStyles();
  const opacity = FAINTEST + (1 - FAINTEST) * share;
  return <View style={[styles.shade, share > 0 && [styles.busy, { opacity }]]} />;
}

const useStyles = themedStyles(({ colors, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1, height: 28, padding: 1.5, borderRadius: 6, cursor: 'pointer' },
  chosen: { zIndex: 1, outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.text },
  shade: { flex: 1, borderRadius: 4, backgroundColor: colors.subtle },
  busy: { backgroundColor: colors.brand },
  hours: { flexDirection: 'row', marginTop: space.xs },
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    marginTop: space.sm,
  },
  swatch: { width: 14, height: 14 },
}));
