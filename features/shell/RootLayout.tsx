import { ThemeProvider } from '@react-navigation/native';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ToastHost } from '@/components/ui/ToastHost';
import { ServerProvider } from '@/features/server/ServerProvider';
import { DataProvider } from '@/features/session/DataProvider';
import { i18n } from '@/i18n';
import { navigationTheme } from '@/theme/navigationTheme';
import { useTheme } from '@/theme/useTheme';
import { GestureRoot } from './GestureRoot';
import { SessionGate } from './SessionGate';

void preventAutoHideAsync();

export function RootLayout(): ReactElement {
  const theme = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <GestureRoot>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider value={navigationTheme(theme)}>
          <StatusBar style="auto" />
          <ServerProvider>
            <DataProvider>
              <SessionGate />
            </DataProvider>
          </ServerProvider>
          <ToastHost />
        </ThemeProvider>
      </I18nextProvider>
    </GestureRoot>
  );
}
