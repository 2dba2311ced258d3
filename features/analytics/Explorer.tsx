import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';

const SPOKEN_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  label: string;
  /** The chosen point, in words. */
  reading: string;
  index: number;
  count: number;
  /** Given for a grid, where the up and down keys move by a row. */
  columns?: number;
  onMove: (index: number) => void;
  children: ReactNode;
}

/** Makes a drawing one stop for keyboards and screen readers, which then step through its points. */
export function Explorer(props: Props): ReactElement {
  const { label, reading, index, count, columns, onMove, children } = props;
  const styles = useStyles();
  const steps: Partial<Record<string, number>> = {
    ArrowLeft: -1,
    ArrowRight: 1,
    ArrowUp: columns ? -columns : 1,
    ArrowDown: columns ?? -1,
    Home: -index,
    End: count - 1 - index,
  };

  function move(step: number): void {
    if (index + step >= 0 && index + step < count) onMove(index + step);
  }

  function onKeyDown(event: KeyboardEvent): void {
    const step = steps[event.key];
    if (step === undefined || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    move(step);
  }

  function onSpokenAction({ nativeEvent }: AccessibilityActionEvent): void {
    move(nativeEvent.actionName === 'increment' ? 1 : -1);
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count - 1}
      aria-valuenow={index}
      aria-valuetext={reading}
      accessibilityActions={SPOKEN_ACTIONS}
      onAccessibilityAction={onSpokenAction}
      style={styles.frame}
      {...{ onKeyDown }}
    >
      <View aria-hidden>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ radius }) => ({ frame: { borderRadius: radius.chip } }));
