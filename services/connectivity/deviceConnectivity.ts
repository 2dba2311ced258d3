import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from './types';

export function createDeviceConnectivity(): Connectivity {
  // The default probe calls a third party, and a server on the local network needs no internet.
  configure({ reachabilityShouldRun: () => false });
  return {
    onNetworkChange: (listener) =>
      addEventListener(({ isConnected }) => listener(isConnected !== false)),
    onWake: (listener) => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
