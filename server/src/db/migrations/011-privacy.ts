export const privacy = `
CREATE INDEX entries_purgeable ON entries (location_id, ended_at) WHERE ended_at IS NOT NULL AND NOT anonymized;
CREATE INDEX receipts_entry ON receipts (((outcome->'entryIds'->>0)::uuid));
`;
