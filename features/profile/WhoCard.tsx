import type { Profile } from '@turnlark/rules/types/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import UserLine from 'react-native-remix-icon/src/icons/UserLine';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { themedStyles } from '@/theme/themedStyles';

export function WhoCard({ member: { email, role } }: Pick<Profile, 'member'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['profile', 'manage']);
  return (
    <Card style={styles.card}>
      <IconTile icon={UserLine} size={64} />
      <AppText variant="heading" centered style={styles.email}>
        {email}
      </AppText>
      <Badge label={t(`manage:roles.${role}`)} tone="brand" />
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl },
  email: { alignSelf: 'stretch' },
}));
