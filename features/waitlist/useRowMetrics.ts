import { useWindowDimensions } from 'react-native';
import { space, typography } from '@/theme/tokens';

export const GRIP_WIDTH = 18;
export const CIRCLE_SIZE = 34;
/** The grip and the rank beside it are one target. */
export const HANDLE_WIDTH = GRIP_WIDTH + CIRCLE_SIZE + space.sm;

const TEXT_HEIGHT = 56;
const SPACING = 36;
const ROOMY_WIDTH = 375;

interface RowMetrics {
  /** The same for every guest. It grows with the reader's text size. */
  height: number;
  /** The height of one line of badges. */
  badgeHeight: number;
  /** There is room for short labels only. */
  isTight: boolean;
}

export function useRowMetrics(): RowMetrics {
  const { width, fontScale } = useWindowDimensions();
  return {
    height: Math.ceil(TEXT_HEIGHT * fontScale) + SPACING,
    badgeHeight: Math.ceil(typography.badge.lineHeight * fontScale) + space.xs,
    isTight: width / fontScale < ROOMY_WIDTH,
  };
}
