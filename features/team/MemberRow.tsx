import { canReach } from '@turnlark/rules/permissions';
import type { TeamMember } from '@turnlark/rules/types/team';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MailLine from 'react-native-remix-icon/src/icons/MailLine';
import { MenuCard } from '@/components/ui/MenuCard';
import { useLocations } from '@/features/session/useLocations';
import { useSession } from '@/features/session/useSession';
import { ROLE_ICONS } from './roleIcons';

export function MemberRow({ member }: { member: TeamMember }): ReactElement {
  const { t } = useTranslation(['team', 'manage']);
  const { profile } = useSession();
  const { data: locations = [] } = useLocations();
  const { id, email, role, invite } = member;
  const places = locations.filter((place) => canReach(member, place)).map(({ name }) => name);
  const facts = [
    id === profile?.member.id && t('you'),
    invite?.isExpired && t('invite.expired'),
    invite && t(`manage:roles.${role}`),
    role === 'owner' ? t('allLocations') : places.join(', ') || t('noLocation'),
  ];
  const inviteTone = invite?.isExpired ? 'warning' : 'neutral';
  return (
    <MenuCard
      icon={invite ? MailLine : ROLE_ICONS[role]}
      tone={invite ? inviteTone : 'brand'}
      label={email}
      detail={facts.filter(Boolean).join(' · ')}
      onPress={() => router.push(`/team/${id}`)}
    />
  );
}
