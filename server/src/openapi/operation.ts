import { can } from '@turnlark/rules/permissions';
import { takesQuery, type RouteDefinition } from '@turnlark/rules/routes/define';
import type { RouteName } from '@turnlark/rules/routes/table';
import { ANSWER_OF } from './answers';
import { withNotes } from './inputNotes';
import { fromYup, type JsonSchema } from './jsonSchema';
import { id, ref, text } from './shapes';

export const TAGS = {
  keys: { name: 'Guests', description: 'What an API key may call, at its own location.' },
  app: { name: 'Staff app', description: 'The rest of the API. It takes no API key.' },
};

const ANY_FILE = { '*/*': {} };

const IDEMPOTENCY_KEY = {
  name: 'Idempotency-Key',
  in: 'header',
  description: 'A value of your own, new for each write. A retry with the same one acts only once.',
  schema: text(),
};

function json(schema: JsonSchema): object {
  return { 'application/json': { schema } };
}

function parametersOf(route: RouteDefinition, input: JsonSchema = {}): object[] {
  const description = route.scope && `The ${route.scope}'s id.`;
  const inPath = { name: 'id', in: 'path', required: true, description, schema: id() };
  const inQuery = Object.entries(input.properties ?? {}).map(
    ([name, { description, ...schema }]) => ({
      name,
      in: 'query',
      required: input.required?.includes(name),
      description,
      schema,
    }),
  );
  return [
    ...(route.path.includes(':id') ? [inPath] : []),
    ...(takesQuery(route) ? inQuery : []),
    ...(route.method === 'GET' ? [] : [IDEMPOTENCY_KEY]),
  ];
}

function bodyOf(route: RouteDefinition, input?: JsonSchema): object | undefined {
  if (route.upload) return { required: true, description: "The file's bytes.", content: ANY_FILE };
  return input && !takesQuery(route) ? { required: true, content: json(input) } : undefined;
}

function answerOf(name: RouteName, { answer }: RouteDefinition): object | undefined {
  if (answer.status === 204) return undefined;
  const schemaName = ANSWER_OF[name];
  return answer.isFile ? ANY_FILE : json(schemaName ? ref(schemaName) : {});
}

export function describeRoute(name: RouteName, route: RouteDefinition): object {
  const { access, summary, answer } = route;
  const takesKey = access !== 'public' && can('apiKey', access);
  const bare = route.input && fromYup(route.input.describe());
  const input = bare && takesKey ? withNotes(bare) : bare;
  return {
    operationId: name,
    summary,
    tags: [TAGS[takesKey ? 'keys' : 'app'].name],
    security: access === 'public' ? [] : [...(takesKey ? [{ apiKey: [] }] : []), { signIn: [] }],
    parameters: parametersOf(route, input),
    requestBody: bodyOf(route, input),
    responses: {
      [answer.status]: { description: 'Done.', content: answerOf(name, route) },
      default: { description: 'Why it was not done.', content: json(ref('Error')) },
    },
  };
}
