export const conversation = `
ALTER TABLE locations ADD reminder_before_min integer, ADD quiet_hours jsonb;

ALTER TABLE entries
  ADD close_off boolean NOT NULL DEFAULT false,
  ADD silent boolean NOT NULL DEFAULT false,
  ADD reminded boolean NOT NULL DEFAULT false;

CREATE TABLE opt_outs (
  phone_hash text PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now()
);
`;
