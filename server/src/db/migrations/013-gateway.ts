export const gateway = `
CREATE TABLE send_timetables (
  channel text PRIMARY KEY,
  next_slot_at timestamptz NOT NULL DEFAULT now(),
  moving_until timestamptz NOT NULL DEFAULT now()
);
INSERT INTO send_timetables (channel) VALUES ('sms'), ('whatsapp');

ALTER TABLE early_statuses
  ADD channel text NOT NULL DEFAULT 'any',
  DROP CONSTRAINT early_statuses_pkey,
  ADD PRIMARY KEY (provider_id, status, channel);
`;
