import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TableLine from 'react-native-remix-icon/src/icons/TableLine';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { themedStyles } from '@/theme/themedStyles';
import { Explorer } from './Explorer';
import { Panel } from './Panel';
import { indexOfPeak, type Plot, type Point } from './points';
import { TableSheet } from './TableSheet';

interface Props {
  title: string;
  /** Says what the axes measure. */
  caption: string;
  /** Takes the chart's place when no point has a value. */
  empty: string;
  points: Point[];
  columns?: number;
  drawing: ComponentType<Plot>;
}

/** A drawing, the value of its chosen point (at first the highest), and every value as a table. */
export function ChartCard({
  title,
  caption,
  empty,
  points,
  columns,
  drawing: Drawing,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['analytics', 'common']);
  const [chosenName, setChosenName] = useState<string>();
  const [showsTable, setShowsTable] = useState(false);
  const peak = indexOfPeak(points);
  const point = points.find(({ name }) => name === chosenName) ?? points[peak];
  if (!point) return <Panel title={title} caption={empty} />;

  const chosen = points.indexOf(point);
  const onChoose = (index: number): void => setChosenName(points[index]?.name);
  return (
    <Panel
      title={title}
      caption={caption}
      action={
        <IconButton
          icon={TableLine}
          variant="plain"
          label={t('chart.asTable', { title })}
          onPress={() => setShowsTable(true)}
        />
      }
    >
      <View style={styles.reading}>
        <AppText variant="small" color="textSecondary">
          {chosen === peak ? t('chart.peak', { name: point.name }) : point.name}
        </AppText>
        <AppText variant="label">{point.words}</AppText>
      </View>
      <Explorer
        label={title}
        reading={t('common:chosen', { label: point.name, value: point.words })}
        index={chosen}
        count={points.length}
        columns={columns}
        onMove={onChoose}
      >
        <Drawing points={points} chosen={chosen} onChoose={onChoose} />
      </Explorer>
      {showsTable && (
        <TableSheet title={title} points={points} onClose={() => setShowsTable(false)} />
      )}
    </Panel>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.subtle,
  },
}));
