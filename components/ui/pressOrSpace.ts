interface PressProps {
  onPress: () => void;
  onKeyDown: (event: KeyboardEvent) => void;
}

/** For a checkbox, radio or tab: react-native-web lets Space press only buttons. */
export function pressOrSpace(onPress: () => void): PressProps {
  return {
    onPress,
    onKeyDown: (event) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}
