import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** react-native-web lets Space press only buttons. */
const CHOICE_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed: a button role, and pressed and disabled looks. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  function onKeyDown(event: GestureResponderEvent & Pick<KeyboardEvent, 'key' | 'repeat'>): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress?.(event);
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      onPress={onPress}
      {...(!disabled && CHOICE_ROLES.includes(role) && { onKeyDown })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
