import { INVITE_DAYS } from '@turnlark/rules/team';
import type { InviteLink, SentInvite } from '@turnlark/rules/types/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MailCheckLine from 'react-native-remix-icon/src/icons/MailCheckLine';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { CopyButton } from '@/features/checkin/CopyButton';
import { Snippet } from '@/features/display/Snippet';

interface Props {
  email: string;
  link: InviteLink | SentInvite;
}

/** Whether the email went out, and the link to pass on either way. */
export function InviteOutcome({ email, link }: Props): ReactElement {
  const { t } = useTranslation('team', { keyPrefix: 'invite' });
  return (
    <>
      {'mail' in link && (
        <Notice
          message={t(`mail.${link.mail}`, { email })}
          {...(link.mail === 'sent'
            ? { tone: 'success', icon: MailCheckLine }
            : { tone: 'warning' })}
        />
      )}
      <Snippet>{link.inviteUrl}</Snippet>
      <CopyButton label={t('copy')} text={link.inviteUrl} />
      <AppText variant="caption" color="textMuted">
        {t('linkHelp', { days: INVITE_DAYS })}
      </AppText>
    </>
  );
}
