import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';

const LEAST_WIDTH = 180;

/** Side by side where they fit, and stacked where they don't. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, flexBasis: LEAST_WIDTH },
}));
