export const webhooks = `
CREATE TABLE webhook_deliveries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
  entry_id uuid,
  type text NOT NULL,
  data json,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'delivered', 'failed', 'dropped')),
  attempts int NOT NULL DEFAULT 0,
  failure text,
  http_status int,
  created_at timestamptz NOT NULL DEFAULT statement_timestamp(),
  -- A new event is due at once, and ahead of every retry.
  due_at timestamptz NOT NULL DEFAULT 'epoch',
  claimed_until timestamptz,
  CONSTRAINT data_only_while_pending CHECK ((data IS NOT NULL) = (status = 'pending'))
);
CREATE INDEX webhook_deliveries_log ON webhook_deliveries (location_id, seq);
CREATE INDEX webhook_deliveries_due ON webhook_deliveries (location_id, due_at, seq) WHERE status = 'pending';
CREATE INDEX webhook_deliveries_entry ON webhook_deliveries (entry_id) WHERE status = 'pending';
CREATE INDEX locations_with_webhook ON locations (id) WHERE webhook_url IS NOT NULL;
`;
