export const checkIn = `
ALTER TABLE locations
  ADD hours jsonb,
  ADD cap integer,
  ADD display_tickets_only boolean NOT NULL DEFAULT false,
  ADD fields_tightened_at timestamptz,
  ADD fields_copy json NOT NULL DEFAULT '[]',
  ADD templates_copy json NOT NULL DEFAULT '{}';

-- Callers may choose a field's id, so it counts only within its location.
ALTER TABLE field_defs DROP CONSTRAINT field_defs_pkey, ADD PRIMARY KEY (location_id, id);
DROP INDEX field_defs_location;

CREATE INDEX entries_called ON entries (location_id) WHERE ranked AND status <> 'waiting';
`;
