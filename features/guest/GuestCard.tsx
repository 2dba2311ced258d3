import { formatPhone } from '@turnlark/rules/phones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Coupon2Line from 'react-native-remix-icon/src/icons/Coupon2Line';
import EraserLine from 'react-native-remix-icon/src/icons/EraserLine';
import GroupLine from 'react-native-remix-icon/src/icons/GroupLine';
import PhoneLine from 'react-native-remix-icon/src/icons/PhoneLine';
import StickyNoteLine from 'react-native-remix-icon/src/icons/StickyNoteLine';
import TimeLine from 'react-native-remix-icon/src/icons/TimeLine';
import WhatsappLine from 'react-native-remix-icon/src/icons/WhatsappLine';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Answers } from '@/features/fields/Answers';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import type { LoadedEntry } from '@/features/sync/useEntry';
import { themedStyles } from '@/theme/themedStyles';
import { ActionTiles } from './ActionTiles';
import { EntryBadges } from './EntryBadges';
import { Fact } from './Fact';
import { guestName } from './guestName';
import { PendingMark } from './PendingMark';
import { QuoteFacts } from './QuoteFacts';
import { RankCircle } from './RankCircle';
import { useTimeWaited } from './useTimeWaited';

/** Who the guest is, where they stand, and what can be done next. */
export function GuestCard({ guest }: { guest: LoadedEntry }): ReactElement {
  const { entry, position, isPending, guestUrl } = guest;
  const styles = useStyles();
  const { t } = useTranslation('guest');
  const { country, fields } = useCurrentLocation();
  const waited = useTimeWaited(entry);
  const { name, ticket, phone, notes } = entry;
  return (
    <Card>
      <View style={styles.header}>
        <RankCircle entry={entry} position={position} size={48} />
        <View style={styles.titles}>
          <AppText role="heading" aria-level={2} variant="title">
            {guestName(entry)}
          </AppText>
          <View style={styles.badges}>
            <EntryBadges entry={entry} />
            {entry.anonymized && <Badge icon={EraserLine} label={t('anonymized')} />}
            {isPending && <PendingMark />}
          </View>
        </View>
      </View>
      <View style={styles.facts}>
        <Fact icon={GroupLine} text={t('party', { size: entry.partySize })} />
        {waited !== null && <Fact icon={TimeLine} text={t('waited', { time: waited })} />}
        <QuoteFacts entry={entry} position={position} />
        <Fact
          icon={entry.channel === 'whatsapp' ? WhatsappLine : PhoneLine}
          text={phone ? formatPhone(phone, country) : t('noPhone')}
        />
        {name !== '' && ticket !== null && (
          <Fact icon={Coupon2Line} text={t('ticket', { ticket })} />
        )}
      </View>
      {notes !== '' && (
        <View style={styles.notes}>
          <Fact icon={StickyNoteLine} text={notes} />
        </View>
      )}
      {!entry.anonymized && <ActionTiles entry={entry} guestUrl={guestUrl} />}
      <Answers fields={fields} answers={entry.fields} />
    </Card>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1, gap: space.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.sm },
  notes: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.subtle },
}));
