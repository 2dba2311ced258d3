import { expect, test, vi } from 'vitest';
import { Touchable } from '@/components/ui/Touchable';

vi.mock('react-native', () => ({ Pressable: 'Pressable', StyleSheet: { create: (all) => all } }));

test.each([
  [{ role: 'checkbox' }, 1],
  [{ role: 'radio' }, 1],
  [{ role: 'tab' }, 1],
  [{ role: 'tab', disabled: true }, 0],
  [{ role: 'link' }, 0],
])('Space presses %o %i time(s)', (props, presses) => {
  const onPress = vi.fn();
  Touchable({ ...props, onPress }).props.onKeyDown?.({ key: ' ', preventDefault: vi.fn() });
  expect(onPress).toHaveBeenCalledTimes(presses);
});
