import type { TextInputProps } from 'react-native';

/** Makes the return key of a many-line field send, with the keyboard staying up. */
export function enterSends(send: () => void): TextInputProps {
  return { enterKeyHint: 'send', submitBehavior: 'submit', onSubmitEditing: send };
}
