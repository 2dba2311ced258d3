import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import type { ReactElement } from 'react';
import { ServicesContext } from './ServicesContext';
import type { Services } from './types';

/** Starts the app on the services that an entry point chose. */
export function registerApp(services: Services): void {
  function Root(): ReactElement {
    return (
      <ServicesContext value={services}>
        <Head.Provider>
          <ExpoRoot context={require.context('../app')} />
        </Head.Provider>
      </ServicesContext>
    );
  }
  registerRootComponent(Root);
}
