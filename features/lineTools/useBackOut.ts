import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** While given `leave`, Android's Back calls it. The browser's version is beside this file. */
export function useBackOut(leave: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!leave) return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        leave();
        return true;
      });
      return () => listener.remove();
    }, [leave]),
  );
}
