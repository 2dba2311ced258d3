import { isLastOwner } from '@turnlark/rules/team';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TeamLine from 'react-native-remix-icon/src/icons/TeamLine';
import { Page } from '@/components/layout/Page';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { RequirePermission } from '@/features/shell/RequirePermission';
import { wordProblem } from '@/i18n/wordProblem';
import { problemOf } from '@/services/api/ApiError';
import { MemberForm } from './MemberForm';
import { ROLE_ICONS } from './roleIcons';
import { useTeam } from './useTeam';

export function MemberScreen(): ReactElement {
  return (
    <RequirePermission to="manageTeam">
      <RoutedMember />
    </RequirePermission>
  );
}

function RoutedMember(): ReactElement {
  const { t } = useTranslation('team', { keyPrefix: 'member' });
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: team, error, refetch } = useTeam();
  const member = team?.find((candidate) => candidate.id === id);
  if (team && member && !isLastOwner(id, team)) return <MemberForm key={id} member={member} />;

  return (
    <Page back title={t('title')} subtitle={member?.email}>
      <ScrollColumn>
        {team && (
          <EmptyState
            icon={member ? ROLE_ICONS.owner : TeamLine}
            message={member ? t('lastOwner') : wordProblem({ code: 'memberNotFound' })}
          >
            <Button label={t('toTeam')} onPress={() => router.dismissTo('/team')} />
          </EmptyState>
        )}
        {!team && error && <ErrorState problem={problemOf(error)} onRetry={() => void refetch()} />}
        {!team && !error && <LoadingState />}
      </ScrollColumn>
    </Page>
  );
}
