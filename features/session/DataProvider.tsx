import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import { createEngine } from '@/features/sync/engine/createEngine';
import { EngineContext } from '@/features/sync/EngineContext';
import { createToastNotices } from '@/features/sync/toastNotices';
import { useServices } from '@/services/ServicesContext';

export function DataProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [engine] = useState(() => createEngine(services, createToastNotices()));
  useEffect(() => engine.start(), [engine]);

  return (
    <EngineContext value={engine}>
      <Provider store={engine.store}>
        <QueryClientProvider client={engine.queryClient}>{children}</QueryClientProvider>
      </Provider>
    </EngineContext>
  );
}
