import type { ReactElement } from 'react';
import { View } from 'react-native';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import { Icon } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { themedStyles } from '@/theme/themedStyles';
import { CIRCLE_SIZE, GRIP_WIDTH, HANDLE_WIDTH } from './useRowMetrics';

interface Props extends Pick<TouchableProps, 'id' | 'aria-label' | 'onPress'> {
  isChecked: boolean;
}

/** Stands where the rank does while guests are being selected. The keyboard uses the row itself. */
export function RowCheckbox({ isChecked, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      tabIndex={-1}
      style={styles.target}
      {...rest}
    >
      <View style={[styles.circle, isChecked && styles.checked]}>
        {isChecked && <Icon icon={CheckLine} size={22} color="onBrand" />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  target: {
    width: HANDLE_WIDTH,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: GRIP_WIDTH,
    borderRadius: radius.row,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: radius.pill,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
