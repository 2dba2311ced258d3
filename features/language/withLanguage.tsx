import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { restoreLanguage } from './savedLanguage';

/** True once the app speaks this device's language, or has had to stay in English. */
function useLanguageSettled(): boolean {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const settle = (): void => setSettled(true);
    restoreLanguage().then(settle, settle);
  }, []);
  return isSettled;
}

/** Holds the app back until it has its words, so that no English flashes by first. */
export function withLanguage(App: ComponentType): ComponentType {
  return function AppWithLanguage(): ReactElement | null {
    return useLanguageSettled() ? <App /> : null;
  };
}
