export const signInLinks = `SELECT 1`;
