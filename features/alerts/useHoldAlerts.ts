import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { alertsHeld } from '@/store/alertsSlice';
import { useAppDispatch } from '@/store/hooks';
import { useIsWide } from '@/theme/useIsWide';

/** For a field in the band, which an alert would cover on a phone. Alerts wait until it is gone. */
export function useHoldAlerts(): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  useEffect(() => {
    if (!isFocused || isWide) return undefined;
    dispatch(alertsHeld(true));
    return () => void dispatch(alertsHeld(false));
  }, [dispatch, isFocused, isWide]);
}
