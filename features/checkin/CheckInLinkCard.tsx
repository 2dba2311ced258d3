import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { themedStyles } from '@/theme/themedStyles';
import { CheckInLink } from './CheckInLink';

export function CheckInLinkCard(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('checkin');
  return (
    <Card title={t('title')} style={styles.card}>
      <CheckInLink codeSize={132} />
    </Card>
  );
}

const useStyles = themedStyles(({ size }) => ({
  card: { width: '100%', maxWidth: size.dialog, alignSelf: 'center' },
}));
