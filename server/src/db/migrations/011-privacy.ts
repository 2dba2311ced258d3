export const privacy = `SELECT 1`;
