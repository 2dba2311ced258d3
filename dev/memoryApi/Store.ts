import type { Command, Outcome } from '@turnlark/rules/line/commands';
import { canReach } from '@turnlark/rules/permissions';
import { Refusal, type Problem } from '@turnlark/rules/refusal';
import type { Member, Profile } from '@turnlark/rules/types/account';
import type { ApiKey } from '@turnlark/rules/types/apiKeys';
import type { Instant } from '@turnlark/rules/types/entry';
import type { LineEvent } from '@turnlark/rules/types/line';
import type {
  AttemptResult,
  WebhookDelivery,
  WebhookEventType,
} from '@turnlark/rules/types/webhooks';
import { eventTypeOf, finalStatusOf } from '@turnlark/rules/webhooks';
import type { MemoryLine } from './MemoryLine';

export interface MemoryParts {
  /** The base of every link. Nothing here serves them. */
  publicUrl: string;
  newId: () => string;
  wordProblem: (problem: Problem) => string;
}

/** A line, with what its location keeps from devices. */
export interface Place extends MemoryLine {
  publicSlug: string;
  displayToken: string;
  kioskPin?: string;
  webhook?: { url: string; secret: string };
  deliveries: WebhookDelivery[];
}

export interface Session {
  token: string;
  memberId: string;
  kioskLocationId: string | null;
}

export type StoredKey = ApiKey & { accountId: string; locationId: string };

interface InviteLink {
  memberId: string;
  madeBy: string;
  expiresAt: number;
}

function required<Row>(row: Row | undefined): Row {
  if (!row) throw new Refusal('missing', 'notFound');
  return row;
}

/** What the real server keeps in PostgreSQL. */
export class Store implements MemoryParts {
  readonly publicUrl: string;
  readonly newId: () => string;
  readonly wordProblem: (problem: Problem) => string;
  readonly accounts = new Map<string, Profile['account']>();
  readonly places = new Map<string, Place>();
  /** Of one person's memberships, the last is the one that a sign-in opens. */
  readonly members = new Map<string, Member>();
  /** By email. */
  readonly passwords = new Map<string, string>();
  /** These three are by token. */
  readonly sessions = new Map<string, Session>();
  readonly inviteLinks = new Map<string, InviteLink>();
  readonly apiKeys = new Map<string, StoredKey>();
  readonly optedOut = new Set<string>();
  onEvent?: (locationId: string, event: LineEvent) => void;

  constructor({ publicUrl, newId, wordProblem }: MemoryParts) {
    this.publicUrl = publicUrl;
    this.newId = newId;
    this.wordProblem = wordProblem;
  }

  now(): Instant {
    return new Date().toISOString();
  }

  newSecret = (): string => this.newId().replaceAll('-', '');

  account(id: string): Profile['account'] {
    return required(this.accounts.get(id));
  }

  place(id: string): Place {
    return required(this.places.get(id));
  }

  placesOf(accountId: string): Place[] {
    return [...this.places.values()].filter(({ location }) => location.accountId === accountId);
  }

  reachableBy(member: Member, withArchived = false): Place[] {
    return [...this.places.values()].filter(
      ({ location }) => canReach(member, location) && (withArchived || !location.archivedAt),
    );
  }

  addMember(details: Omit<Member, 'id'>): Member {
    const member = { id: this.newId(), ...details };
    this.members.set(member.id, member);
    return member;
  }

  /** The one way to change a line. */
  write(place: Place, command: Command, actor = 'system', now = this.now()): Outcome {
    const { newId, newSecret } = this;
    const { outcome, events, entryChanges } = place.apply(command, {
      now,
      actor,
      newId,
      newSecret,
    });
    for (const event of events) this.onEvent?.(place.location.id, event);
    if (place.webhook)
      for (const type of entryChanges.map(eventTypeOf)) if (type) this.failDelivery(place, type);
    return outcome;
  }

  /** Nothing leaves the process, so a webhook fares as it would on a server without a network. */
  failDelivery(place: Place, type: WebhookEventType): AttemptResult {
    const result = { failure: 'unreachable', httpStatus: null } as const;
    const status = finalStatusOf(result);
    place.deliveries.push({
      ...result,
      id: this.newId(),
      type,
      status,
      attempts: 1,
      createdAt: this.now(),
      retryAt: null,
    });
    return result;
  }
}
