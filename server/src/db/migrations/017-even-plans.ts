export const evenPlans = `
-- Statistics make a new location look empty, so any index seems as good as another for its line,
-- and an event is over before they are taken again. Without them every location is planned alike.
ALTER TABLE entries ALTER location_id SET STATISTICS 0;
-- Restating the type is an owner's only way to drop those already taken. It rewrites no row,
-- but rebuilds the partial indexes.
ALTER TABLE entries ALTER location_id TYPE uuid;
`;
