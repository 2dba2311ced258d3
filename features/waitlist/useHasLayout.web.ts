import { useIsFocused } from '@react-navigation/native';
import { use } from 'react';
import { PageFocusContext } from './PageFocusContext';

/** A covered screen is `display: none`, where FlashList measures every row as 0 high. */
export function useHasLayout(): boolean {
  const isTabFocused = useIsFocused();
  return use(PageFocusContext) && isTabFocused;
}
