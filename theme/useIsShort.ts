import { useWindowDimensions } from 'react-native';

const PHONE_SIDE = 500;

/** A phone on its side, where height is what runs out. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions();
  return height < PHONE_SIDE && width > PHONE_SIDE;
}
