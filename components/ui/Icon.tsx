import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import type { SvgProps } from 'react-native-svg';
import { useInk, type InkProps } from './useInk';

/** One icon, imported singly: `import UserLine from 'react-native-remix-icon/src/icons/UserLine'`. */
export type Glyph = ComponentType<SvgProps>;

interface Props extends InkProps {
  icon: Glyph;
  size?: number;
}

/** Always decorative: the words beside it, or its button's label, carry the meaning. */
export function Icon({ icon: Drawing, size = 20, color, tone }: Props): ReactElement {
  const ink = useInk({ color, tone });
  return (
    <View aria-hidden>
      <Drawing width={size} height={size} fill={ink} />
    </View>
  );
}
