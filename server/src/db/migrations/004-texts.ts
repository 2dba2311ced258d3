export const texts = `
CREATE TABLE messages (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  location_id uuid NOT NULL,
  entry_id uuid NOT NULL REFERENCES entries ON DELETE CASCADE,
  direction text NOT NULL CHECK (direction IN ('out', 'in')),
  kind text NOT NULL,
  channel text NOT NULL,
  body text NOT NULL,
  provider_id text,
  status text NOT NULL,
  failure text,
  fell_back boolean NOT NULL DEFAULT false,
  attempts integer NOT NULL DEFAULT 0,
  queued_at timestamptz NOT NULL DEFAULT now(),
  claimed_at timestamptz,
  send_after timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX messages_entry ON messages (entry_id, seq);
CREATE INDEX messages_provider ON messages (provider_id) WHERE provider_id IS NOT NULL;
CREATE INDEX messages_unclaimed ON messages (location_id, (kind = 'ready'), coalesce(send_after, queued_at))
  WHERE status = 'queued' AND claimed_at IS NULL;
CREATE INDEX messages_claimed ON messages (claimed_at) WHERE claimed_at IS NOT NULL;

CREATE FUNCTION restart_queue_time() RETURNS trigger LANGUAGE plpgsql
  AS 'BEGIN NEW.queued_at = now(); RETURN NEW; END';
CREATE TRIGGER messages_requeued BEFORE UPDATE OF status ON messages FOR EACH ROW
  WHEN (NEW.status = 'queued' AND (OLD.status <> 'queued' OR OLD.channel <> NEW.channel))
  EXECUTE FUNCTION restart_queue_time();

CREATE TABLE early_statuses (
  provider_id text NOT NULL,
  status text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (provider_id, status)
);

CREATE TABLE seen_replies (
  key text PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX seen_replies_age ON seen_replies (created_at);
`;
