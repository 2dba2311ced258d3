export const analytics = `SELECT 1`;
