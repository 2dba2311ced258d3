import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import InformationLine from 'react-native-remix-icon/src/icons/InformationLine';
import { FormText } from '@/components/form/fields';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SettingsForm } from './SettingsForm';

export function WaiverScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'waiver' });
  return (
    <SettingsForm title={t('title')} draftOf={({ waiverText }) => ({ waiverText })}>
      {({ control }) => (
        <>
          <Card>
            <FormText
              control={control}
              name="waiverText"
              label={t('label')}
              help={t('help')}
              multiline
              style={styles.text}
            />
          </Card>
          <Notice tone="neutral" icon={InformationLine} message={t('kept')} />
        </>
      )}
    </SettingsForm>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 280 } });
