import type { Member, Role } from './account';

export interface TeamMember extends Member {
  /** Null once the invite is accepted. */
  invite: { expiresAt: string; isExpired: boolean } | null;
}

export interface InviteLink {
  /** The invited member's id. */
  id: string;
  inviteUrl: string;
}

export interface SentInvite extends InviteLink {
  /** `repeated` answers a retry, which mails nothing. */
  mail: 'sent' | 'notSetUp' | 'failed' | 'overQuota' | 'repeated';
}

/** What the holder of an invite's link is shown before accepting. */
export interface InviteView {
  businessName: string;
  email: string;
  role: Role;
  /** Empty for an owner, who reaches them all. */
  locationNames: string[];
}

/** One of the businesses that a person belongs to. */
export interface Membership {
  memberId: string;
  businessName: string;
  role: Role;
}
