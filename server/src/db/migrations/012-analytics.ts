export const analytics = `
-- Live entries and queued texts are in none of these indexes, so adding or calling a guest costs no more.
CREATE INDEX entries_join_figures ON entries (location_id, joined_at)
  INCLUDE (party_size, source) WHERE ended_at IS NOT NULL;
CREATE INDEX entries_outcome_figures ON entries (location_id, ended_at)
  INCLUDE (joined_at, started_at, quoted_min, status) WHERE ended_at IS NOT NULL;

ALTER TABLE messages ADD answered boolean NOT NULL DEFAULT false;
CREATE INDEX messages_figures ON messages (location_id, created_at)
  INCLUDE (answered, status) WHERE status IN ('sent', 'delivered', 'failed');

-- A reply marks the text before it as it arrives, which spares analytics a walk through every thread.
-- Statuses are ruled out, not listed, so that the planner can't take messages_figures to find one thread.
CREATE FUNCTION mark_answered() RETURNS trigger LANGUAGE plpgsql AS '
BEGIN
  UPDATE messages SET answered = true WHERE NOT answered AND id = (
    SELECT id FROM messages
    WHERE entry_id = NEW.entry_id AND status NOT IN (''queued'', ''skipped'', ''failed'', ''received'')
      AND created_at <= NEW.created_at
    ORDER BY created_at DESC, seq DESC LIMIT 1
  );
  RETURN NULL;
END';
CREATE TRIGGER messages_replied AFTER INSERT ON messages FOR EACH ROW
  WHEN (NEW.direction = 'in') EXECUTE FUNCTION mark_answered();
`;
