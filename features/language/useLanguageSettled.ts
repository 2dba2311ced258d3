import { useEffect, useState } from 'react';
import { useServices } from '@/services/ServicesContext';
import { restoreLanguage } from './savedLanguage';

/** True once the app speaks this device's language, or has had to stay in English. */
export function useLanguageSettled(): boolean {
  const { storage } = useServices();
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const settle = (): void => setSettled(true);
    restoreLanguage(storage).then(settle, settle);
  }, [storage]);
  return isSettled;
}
