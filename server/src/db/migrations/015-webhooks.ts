export const webhooks = `SELECT 1`;
