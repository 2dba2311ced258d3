export const conversation = `
ALTER TABLE locations
  ADD reminder_before_min integer,
  ADD quiet_hours jsonb,
  -- An index on the tally itself would have to be rewritten by every change to the line.
  ADD close_check_at text COLLATE "C" GENERATED ALWAYS AS (tally->>'closeCheckAt') STORED;
CREATE INDEX locations_close_check ON locations (close_check_at) WHERE close_check_at IS NOT NULL;

ALTER TABLE entries
  ADD told_position integer,
  ADD silent boolean NOT NULL DEFAULT false,
  ADD reminded boolean NOT NULL DEFAULT false;

CREATE TABLE opt_outs (phone_hash text PRIMARY KEY);

-- Numbers share 256 locks, so that an import cannot use up the lock table.
CREATE FUNCTION opt_out_lock(hash text) RETURNS bigint LANGUAGE sql IMMUTABLE
  RETURN hashtext('opt_outs')::bigint * 256 + (hashtext(hash) & 255);

-- Two statements in one round trip: the second sees what was committed while the first waited.
CREATE FUNCTION read_opt_outs(hashes text[]) RETURNS SETOF text LANGUAGE plpgsql AS 'BEGIN
  PERFORM pg_advisory_xact_lock_shared(opt_out_lock(hash)) FROM unnest(hashes) hash;
  RETURN QUERY SELECT phone_hash FROM opt_outs WHERE phone_hash = ANY(hashes);
END';
`;
