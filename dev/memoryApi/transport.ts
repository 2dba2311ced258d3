import { Refusal, REFUSAL_STATUS } from '@turnlark/rules/refusal';
import { fileTooLarge, type RouteDefinition } from '@turnlark/rules/routes/define';
import { routes } from '@turnlark/rules/routes/table';
import { parseInput } from '@turnlark/rules/schemas/parse';
import type { ErrorBody } from '@turnlark/rules/types/error';
import type { ApiRequest, ApiResponse, Transport } from '@/services/api/types';
import { admit } from './admit';
import { allHandlers } from './handlers/allHandlers';
import type { Once } from './handlers/types';
import type { Place, Store } from './Store';
import { overTheWire } from './wire';

const NO_FILE = { bytes: new Uint8Array(), contentType: '' };

/** `Handlers` has already matched each handler to its route. */
type AnyHandler = (store: Store, request: object) => unknown;

type Receipts = Map<string, { asked: string; outcome: unknown }>;

function onceFor(
  receipts: Receipts,
  { route, id, input, token, idempotencyKey }: ApiRequest,
): Once {
  return <Outcome>(write: () => Outcome): Outcome => {
    if (!idempotencyKey) return write();
    const key = `${token} ${idempotencyKey}`;
    const asked = JSON.stringify([route, id, input]);
    const receipt = receipts.get(key) ?? { asked, outcome: write() };
    if (receipt.asked !== asked) throw new Refusal('conflict', 'keyReused');
    receipts.set(key, receipt);
    return receipt.outcome as Outcome;
  };
}

function refuse({ wordProblem }: Store, refusal: Refusal, place?: Place): ApiResponse {
  const { problem, fields: problems, entryId } = refusal;
  const worded =
    problems && Object.entries(problems).map(([field, each]) => [field, wordProblem(each)]);
  const body: ErrorBody = {
    error: {
      ...problem,
      message: wordProblem(problem),
      fields: worded && Object.fromEntries(worded),
      problems,
    },
    entry: entryId ? place?.answer(entryId) : undefined,
  };
  return { status: REFUSAL_STATUS[refusal.kind], body: overTheWire(body) };
}

/** Serves exactly the route table, each route behind the guards that the table names. */
export function memoryTransport(store: Store): Transport {
  const receipts: Receipts = new Map();
  return async (request) => {
    const { id = '', token = '', file = NO_FILE } = request;
    const route: RouteDefinition = routes[request.route];
    const { access: permission, scope, upload, answer } = route;
    let place: Place | undefined;
    try {
      const caller =
        permission === 'public' ? undefined : admit(store, { token, permission, scope, id });
      place = caller?.place;
      const sent = overTheWire(request.input ?? {});
      const input: unknown =
        route.input && parseInput(route.input, sent, { country: place?.location.country });
      if (upload && file.bytes.length > upload.maxBytes) {
        const { code, values } = fileTooLarge(upload.maxBytes);
        throw new Refusal('tooLarge', code, { values });
      }
      const handle = allHandlers[request.route] as AnyHandler;
      const body = await handle(store, {
        ...caller,
        id,
        input,
        file,
        once: onceFor(receipts, request),
      });
      return { status: answer.status, body: answer.isFile ? body : overTheWire(body) };
    } catch (error) {
      if (error instanceof Refusal) return refuse(store, error, place);
      console.error(`The in-memory API failed at ${request.route}`, error);
      return { status: 500 };
    }
  };
}
