export const shift = `
ALTER TABLE locations ADD check_in_state text NOT NULL DEFAULT 'open'
  CHECK (check_in_state IN ('open', 'paused', 'closed'));

ALTER TABLE entries ADD picked boolean NOT NULL DEFAULT false;
CREATE INDEX entries_booked ON entries (location_id, appointment_at) WHERE appointment_at IS NOT NULL;
`;
