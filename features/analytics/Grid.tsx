import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';

interface Props {
  columns: number;
  children: ReactNode;
}

/** Equal cells, each as tall as the tallest in its row. */
export function Grid({ columns, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${100 / columns}%` }]}>{child}</View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
}));
