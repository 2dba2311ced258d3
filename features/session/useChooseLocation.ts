import { locationChosen } from '@/store/deviceSlice';
import { useAppDispatch } from '@/store/hooks';

export function useChooseLocation(): (locationId: string) => void {
  const dispatch = useAppDispatch();
  return (locationId) => {
    dispatch(locationChosen(locationId));
  };
}
