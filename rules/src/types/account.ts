export const ROLES = ['owner', 'manager', 'host'] as const;
export type Role = (typeof ROLES)[number];

export interface Member {
  id: string;
  accountId: string;
  email: string;
  role: Role;
  /** Not consulted for owners, who reach every location. */
  locationIds: string[];
  status: 'invited' | 'active';
}

/** Who is signed in. */
export interface Profile {
  member: Member;
  account: { id: string; name: string };
}
