import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** While given `leave`, Escape calls it, unless that closes a dialog. */
export function useBackOut(leave: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!leave) return;
      const onKey = ({ key }: KeyboardEvent): void => {
        if (key === 'Escape' && !document.querySelector('[aria-modal]')) leave();
      };
      // Captured, because a text input keeps its keys from bubbling.
      document.addEventListener('keydown', onKey, true);
      return () => document.removeEventListener('keydown', onKey, true);
    }, [leave]),
  );
}
