import type { Routes } from '@turnlark/rules/routes/table';
import {
  INVITE_DAYS,
  INVITE_MAILS_PER_DAY,
  memberOf,
  requireNotOnTeam,
} from '@turnlark/rules/team';
import type { Member } from '@turnlark/rules/types/account';
import type { SentInvite } from '@turnlark/rules/types/team';
import type { ServerContext } from '../context';
import type { HandlerRequest } from '../http/handlers';
import { sharedLimiter } from '../limits/limiter';
import { sendMail } from '../mail/sendMail';
import type { Letter } from '../mail/types';
import { checkAccess } from './changeMember';
import { makeInviteLink } from './inviteLinks';
import { writeTeam } from './writeTeam';

const ROLE_WORDS = { owner: 'an owner', manager: 'a manager', host: 'a host' };

/** Invites go out under the operator's name, to any address. */
async function sendWithinQuota(
  context: ServerContext,
  { accountId }: Member,
  letter: Letter,
): Promise<SentInvite['mail']> {
  const max = INVITE_MAILS_PER_DAY;
  const mails = sharedLimiter(context, { name: 'invites', max, windowMin: 24 * 60 });
  const { allowed } = await mails.take(accountId);
  const mail = allowed ? await sendMail(context, letter) : 'overQuota';
  if (mail !== 'sent') await mails.giveBack(accountId);
  return mail;
}

async function mailInvite(
  context: ServerContext,
  owner: Member,
  { outcome: { id }, repeated }: { outcome: { id: string }; repeated: boolean },
): Promise<SentInvite> {
  const { invited, inviteUrl } = await makeInviteLink(context, owner, id);
  if (repeated) return { id, inviteUrl, mail: 'repeated' };
  const { name } = await context.db.Account.findByPk(owner.accountId, { rejectOnEmpty: true });
  const mail = await sendWithinQuota(context, owner, {
    to: invited.email,
    subject: `Join ${name} on Turnlark`,
    heading: `Join ${name}`,
    paragraphs: [
      `${owner.email} invited you to help run the waitlist at ${name} as ${ROLE_WORDS[invited.role]}.`,
    ],
    footnote: `This works once, within ${INVITE_DAYS} days. If you didn't expect it, you can ignore this email.`,
    button: { label: 'See your invite', url: inviteUrl },
  });
  return { id, inviteUrl, mail };
}

export async function inviteMember(
  context: ServerContext,
  request: HandlerRequest<Routes['inviteMember']>,
): Promise<SentInvite> {
  const { db } = context;
  const { member: owner, input } = request;
  const { accountId } = owner;
  const written = await writeTeam(
    context,
    request,
    ['invite', input],
    async (team, transaction) => {
      requireNotOnTeam(input.email, team);
      const access = await checkAccess(db, accountId, input, transaction);
      const invited = await db.Member.create(
        { ...access, accountId, email: input.email, userId: null, status: 'invited' },
        { transaction },
      );
      return { id: invited.id };
    },
  );
  return mailInvite(context, owner, written);
}

export async function resendInvite(
  context: ServerContext,
  request: HandlerRequest<Routes['resendInvite']>,
): Promise<SentInvite> {
  const { member: owner, id } = request;
  const written = await writeTeam(context, request, ['resendInvite', id], (team) =>
    Promise.resolve({ id: memberOf(team, id).id }),
  );
  return mailInvite(context, owner, written);
}
