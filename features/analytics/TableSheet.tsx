import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { themedStyles } from '@/theme/themedStyles';
import type { Point } from './points';

interface Props {
  title: string;
  points: Point[];
  onClose: () => void;
}

export function TableSheet({ title, points, onClose }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Sheet visible title={title} onClose={onClose}>
      {/* It takes the focus so that a keyboard can scroll it. */}
      <View role="table" aria-label={title} tabIndex={0}>
        {points.map(({ name, words }) => (
          <View key={name} accessible role="row" style={styles.row}>
            <AppText role="rowheader" variant="small" color="textSecondary" style={styles.name}>
              {name}
            </AppText>
            <AppText role="cell" variant="label">
              {words}
            </AppText>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  name: { flex: 1 },
}));
