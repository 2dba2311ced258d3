import { canReach } from '@turnlark/rules/permissions';
import type { Member } from '@turnlark/rules/types/account';
import type { Entry } from '@turnlark/rules/types/entry';
import type { Location } from '@turnlark/rules/types/location';
import type { Database } from '../db/database';
import { sharedLookup } from '../db/sharedLookup';

export interface AlertFacts {
  location: Pick<Location, 'id' | 'accountId' | 'name'>;
  members: Member[];
  guests: Pick<Entry, 'name' | 'ticket' | 'partySize'>[];
  text: string | null;
}

type Asked = { locationId: string; entryIds: string[]; messageId: string | null };

const findFacts: (db: Database, asked: Asked) => Promise<AlertFacts | null> = sharedLookup(
  '"locationId" uuid, "entryIds" uuid[], "messageId" uuid',
  `SELECT json_build_object('id', id, 'accountId', account_id, 'name', name) AS location,
     ARRAY(SELECT json_build_object('id', id, 'accountId', account_id, 'email', email, 'role', role,
             'locationIds', location_ids, 'status', status)
           FROM members WHERE account_id = locations.account_id AND status = 'active') AS members,
     ARRAY(SELECT json_build_object('name', name, 'ticket', ticket, 'partySize', party_size)
           FROM entries WHERE id = ANY(asked."entryIds")
           ORDER BY array_position(asked."entryIds", id)) AS guests,
     (SELECT body FROM messages WHERE id = asked."messageId") AS text
   FROM locations WHERE id = asked."locationId" AND archived_at IS NULL`,
);

/** What an alert says, and the members who may hear it. Null once the location is gone. */
export async function readAlertFacts(db: Database, asked: Asked): Promise<AlertFacts | null> {
  const facts = await findFacts(db, asked);
  if (!facts) return null;
  return { ...facts, members: facts.members.filter((member) => canReach(member, facts.location)) };
}
