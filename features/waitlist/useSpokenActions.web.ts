import type { AccessibilityProps } from 'react-native';

/** A browser has no custom actions for screen readers, which use the list's keys instead. */
export function useSpokenActions(): AccessibilityProps {
  return {};
}
