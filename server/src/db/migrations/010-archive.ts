export const archive = `
ALTER TABLE locations ADD archived_at timestamptz;
`;
