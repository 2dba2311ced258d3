import { routes, type RouteName } from '@turnlark/rules/routes/table';
import { ANSWER_SCHEMAS } from './answers';
import { describeRoute, TAGS } from './operation';

type Paths = Record<string, Record<string, object>>;

const BEARER = { type: 'http', scheme: 'bearer' };

function describePaths(): Paths {
  const paths: Paths = {};
  for (const [name, route] of Object.entries(routes)) {
    const operations = (paths[route.path.replace(':id', '{id}')] ??= {});
    operations[route.method.toLowerCase()] = describeRoute(name as RouteName, route);
  }
  return paths;
}

let described: Paths | undefined;

/** The route table as an OpenAPI document. */
export function openApiDocument(publicUrl: string): Record<string, unknown> {
  return {
    openapi: '3.1.0',
    info: {
      title: 'Turnlark',
      version: '1',
      description:
        'A waitlist and appointment queue. Any answer may carry more fields than listed.',
    },
    servers: [{ url: publicUrl }],
    tags: Object.values(TAGS),
    paths: (described ??= describePaths()),
    components: {
      schemas: ANSWER_SCHEMAS,
      securitySchemes: {
        apiKey: { ...BEARER, description: 'An owner makes one in Settings, under Integrations.' },
        signIn: { ...BEARER, description: "A member's token, from signing in." },
      },
    },
  };
}
