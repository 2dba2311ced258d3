export const kiosk = `
ALTER TABLE sessions ADD COLUMN kiosk_location_id uuid REFERENCES locations ON DELETE CASCADE;
`;
