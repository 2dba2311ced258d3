import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';

export function AppVersion(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="textMuted" centered>
      {t('version', { version: Constants.expoConfig?.version })}
    </AppText>
  );
}
