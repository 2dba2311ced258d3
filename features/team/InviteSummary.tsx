import type { InviteView } from '@turnlark/rules/types/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MailLine from 'react-native-remix-icon/src/icons/MailLine';
import Store2Line from 'react-native-remix-icon/src/icons/Store2Line';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Logo } from '@/components/ui/Logo';
import { themedStyles } from '@/theme/themedStyles';
import { ROLE_ICONS } from './roleIcons';

export function InviteSummary({ invite }: { invite: InviteView }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['team', 'manage']);
  const { email, role, locationNames } = invite;
  const places = role === 'owner' ? t('allLocations') : locationNames.join(', ') || t('noLocation');
  const facts = [
    { icon: ROLE_ICONS[role], value: t(`manage:roles.${role}`), note: t(`duties.${role}`) },
    { icon: Store2Line, value: places, note: t('accept.where') },
    { icon: MailLine, value: email, note: t('accept.email') },
  ];
  return (
    <Card>
      <View style={[styles.row, styles.lead]}>
        <Logo size={40} />
        <AppText color="textSecondary" style={styles.words}>
          {t('accept.lead')}
        </AppText>
      </View>
      {facts.map(({ icon, value, note }) => (
        <View key={note} style={styles.row}>
          <IconTile icon={icon} />
          <View style={styles.words}>
            <AppText variant="heading">{value}</AppText>
            <AppText variant="caption" color="textMuted">
              {note}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lead: { paddingBottom: space.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  words: { flex: 1 },
}));
