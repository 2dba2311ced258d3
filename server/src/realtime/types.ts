import type { StaffAlert } from '@turnlark/rules/types/line';
import type { Commit } from '../line/types';

export interface Notices {
  commit: Commit;
  locationChanged: { locationId: string };
  /** An address has used up the location's `joinsPerAddress`. */
  joinLimitHit: { locationId: string };
  /** A sign-in or a member's reach changed: their open sockets must be checked again. */
  accessChanged: { memberId: string };
  /** A business was renamed or deleted, or its list of locations changed. */
  accountChanged: { accountId: string };
  alertRaised: { memberId: string; alert: StaffAlert };
}

/**
 * Tells this server at once, and the others through PostgreSQL. Between servers a notice can be
 * lost or overtaken, so listeners check revisions.
 */
export interface NoticeBus {
  publish<Name extends keyof Notices>(name: Name, notice: Notices[Name]): void;
  subscribe<Name extends keyof Notices>(
    name: Name,
    listener: (notice: Notices[Name]) => unknown,
  ): void;
  /** Hears only what this server publishes, for work that one server must do and not all. */
  subscribeToOwn: NoticeBus['subscribe'];
}
