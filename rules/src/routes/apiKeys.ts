import { newApiKeySchema } from '../schemas/apiKeys';
import type { ApiKeyList, NewApiKey } from '../types/apiKeys';
import { answers, type RouteGroup } from './define';

export const apiKeysRoutes = {
  listApiKeys: {
    method: 'GET',
    path: '/api/locations/:id/api-keys',
    summary: "List a location's API keys",
    access: 'manageIntegrations',
    scope: 'location',
    answer: answers<ApiKeyList>(),
  },
  createApiKey: {
    method: 'POST',
    path: '/api/locations/:id/api-keys',
    summary: 'Make an API key, which is shown only this once',
    access: 'manageIntegrations',
    scope: 'location',
    input: newApiKeySchema,
    answer: answers<NewApiKey>(201),
  },
  revokeApiKey: {
    method: 'DELETE',
    path: '/api/api-keys/:id',
    summary: 'Revoke an API key',
    access: 'manageIntegrations',
    answer: answers<void>(204),
  },
  getOpenApi: {
    method: 'GET',
    path: '/api/openapi.json',
    summary: 'This API as an OpenAPI document',
    access: 'public',
    answer: answers<Record<string, unknown>>(),
  },
} as const satisfies RouteGroup;
