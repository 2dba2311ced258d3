import { useMutation } from '@tanstack/react-query';
import type { TeamMember } from '@turnlark/rules/types/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallError } from '@/components/form/CallError';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { themedStyles } from '@/theme/themedStyles';
import { InviteOutcome } from './InviteOutcome';
import { useRefreshTeam } from './useTeam';

const WAYS = [
  { route: 'resendInvite', label: 'resend' },
  { route: 'createInviteLink', label: 'getLink' },
] as const;

export function PendingInviteCard({ member }: { member: TeamMember }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('team', { keyPrefix: 'invite' });
  const { api } = useServices();
  const isOnline = useIsOnline();
  const refreshTeam = useRefreshTeam();
  const { id, email, invite } = member;
  const renew = useMutation({
    mutationFn: (route: (typeof WAYS)[number]['route']) => api.call(route, { id }),
    onSettled: refreshTeam,
  });
  if (!invite) return null;

  return (
    <Card title={t('card')}>
      {invite.isExpired ? (
        <Notice tone="warning" message={t('lapsed')} />
      ) : (
        <AppText variant="small" color="textMuted">
          {t('pending', { date: new Date(invite.expiresAt) })}
        </AppText>
      )}
      <View style={styles.ways}>
        {WAYS.map(({ route, label }) => (
          <Button
            key={route}
            label={t(label)}
            variant="outline"
            busy={renew.isPending && renew.variables === route}
            disabled={!isOnline}
            onPress={() => renew.mutate(route)}
            style={styles.way}
          />
        ))}
      </View>
      <CallError error={renew.error} />
      {renew.data && <InviteOutcome email={email} link={renew.data} />}
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  way: { flexGrow: 1 },
}));
