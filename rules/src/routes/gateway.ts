import { testTextSchema } from '../schemas/gateway';
import type { TestTextResult, Texting } from '../types/gateway';
import { answers, type RouteGroup } from './define';

export const gatewayRoutes = {
  getTexting: {
    method: 'GET',
    path: '/api/locations/:id/texting',
    summary: 'See which channels have a gateway',
    access: 'editSettings',
    scope: 'location',
    answer: answers<Texting>(),
  },
  sendTestText: {
    method: 'POST',
    path: '/api/locations/:id/texting/test',
    summary: 'Send a test text, and wait for the gateway’s answer',
    access: 'editSettings',
    scope: 'location',
    input: testTextSchema,
    answer: answers<TestTextResult>(),
  },
} as const satisfies RouteGroup;
