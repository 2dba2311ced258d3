import type { apiKeysRoutes } from '@turnlark/rules/routes/apiKeys';
import { routes } from '@turnlark/rules/routes/table';
import type { Handlers } from '../http/handlers';
import { openApiDocument } from '../openapi/document';
import { createApiKey, revokeApiKey } from './commands';
import { readApiKeys } from './queries';

export const apiKeysHandlers: Handlers<typeof apiKeysRoutes> = {
  listApiKeys: async ({ db, settings: { publicUrl } }, { id }) => ({
    keys: await readApiKeys(db, id),
    entriesUrl: publicUrl + routes.addEntry.path.replace(':id', id),
    openApiUrl: publicUrl + routes.getOpenApi.path,
  }),
  createApiKey,
  revokeApiKey,
  getOpenApi: async ({ settings }) => openApiDocument(settings.publicUrl),
};
