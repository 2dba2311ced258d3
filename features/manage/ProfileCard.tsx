import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import UserLine from 'react-native-remix-icon/src/icons/UserLine';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SignOutButton } from '@/features/auth/SignOutButton';
import { useSession } from '@/features/session/useSession';
import { themedStyles } from '@/theme/themedStyles';

export function ProfileCard(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('manage');
  const { profile } = useSession();
  return (
    <Card style={styles.card}>
      {profile && (
        <View style={styles.who}>
          <IconTile icon={UserLine} />
          <View style={styles.names}>
            <View style={styles.business}>
              <AppText variant="heading">{profile.account.name}</AppText>
              <Badge label={t(`roles.${profile.member.role}`)} tone="brand" />
            </View>
            <AppText variant="caption" color="textMuted">
              {profile.member.email}
            </AppText>
          </View>
        </View>
      )}
      <SignOutButton />
    </Card>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  card: { padding: space.md, borderRadius: radius.row },
  who: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1, gap: 2 },
  business: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
}));
