import { ROLES } from '@turnlark/rules/types/account';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TeamLine from 'react-native-remix-icon/src/icons/TeamLine';
import UserAddLine from 'react-native-remix-icon/src/icons/UserAddLine';
import { FormPage } from '@/components/layout/FormPage';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { MenuSection } from '@/components/ui/MenuSection';
import { useSession } from '@/features/session/useSession';
import { RequirePermission } from '@/features/shell/RequirePermission';
import { problemOf } from '@/services/api/ApiError';
import { MemberRow } from './MemberRow';
import { useTeam } from './useTeam';

const GROUPS = ['invited', ...ROLES] as const;

export function TeamScreen(): ReactElement {
  const { t } = useTranslation('team');
  const { profile } = useSession();
  const invite = (
    <Button
      icon={UserAddLine}
      label={t('invite.title')}
      onPress={() => router.push('/team/invite')}
    />
  );
  return (
    <RequirePermission to="manageTeam">
      <FormPage back title={t('title')} subtitle={profile?.account.name} footer={invite}>
        <TeamList />
      </FormPage>
    </RequirePermission>
  );
}

function TeamList(): ReactElement {
  const { t } = useTranslation('team');
  const { data: team, error, refetch } = useTeam();
  if (!team && error)
    return <ErrorState problem={problemOf(error)} onRetry={() => void refetch()} />;
  if (!team) return <LoadingState />;

  const groups = GROUPS.map((name) => ({
    name,
    members: team.filter(({ invite, role }) => (invite ? 'invited' : role) === name),
  })).filter(({ members }) => members.length > 0);
  return (
    <>
      {groups.map(({ name, members }) => (
        <MenuSection key={name} title={t(`groups.${name}`)}>
          {members.map((member) => (
            <MemberRow key={member.id} member={member} />
          ))}
        </MenuSection>
      ))}
      {team.length === 1 && <EmptyState icon={TeamLine} message={t('alone')} />}
    </>
  );
}
