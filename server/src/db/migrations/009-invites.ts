export const invites = `SELECT 1`;
