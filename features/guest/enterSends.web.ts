import type { TextInputProps } from 'react-native';

/** Enter sends and keeps the focus. Shift+Enter starts a new line. */
export function enterSends(send: () => void): TextInputProps {
  return {
    enterKeyHint: 'send',
    onKeyPress: (event) => {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing) return;
      event.preventDefault();
      send();
    },
  };
}
