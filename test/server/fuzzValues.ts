import fc from 'fast-check';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
/** How many values each field is given. Raise it to search further. */
const TRIES = Number(process.env.FUZZ_TRIES ?? 2);

/** JSON that JSON.stringify cannot write. `toJson` puts it in as it is. */
const raw = (json: string) => `<raw ${Buffer.from(json).toString('hex')}>`;

export function toJson(value: unknown) {
  return (JSON.stringify(value) ?? '').replace(/"<raw (\w+)>"/g, (_, hex) =>
    Buffer.from(hex, 'hex').toString(),
  );
}

/** Leaves % alone, so that broken escapes arrive as such. */
export function toUrlPart(value: unknown) {
  const text = typeof value === 'string' && !value.startsWith('<raw') ? value : toJson(value);
  return encodeURIComponent(text.replace(/\p{Cs}/gu, '%ED%A0%80')).replaceAll('%25', '%');
}

/** A list repeats its key, and an object puts its keys in brackets. */
export function toQuery(input: unknown): string {
  if (typeof input !== 'object' || !input) return toUrlPart(input);
  const pairs = (key: string, value: unknown): string[] => {
    if (Array.isArray(value)) return value.flatMap((item) => pairs(key, item));
    if (typeof value === 'object' && value)
      return Object.entries(value).flatMap(([inner, item]) => pairs(`${key}[${inner}]`, item));
    return value === undefined ? [] : [`${toUrlPart(key)}=${toUrlPart(value)}`];
  };
  return Object.entries(input)
    .flatMap(([key, value]) => pairs(key, value))
    .join('&');
}

const KEYS = [
  '__proto__',
  'constructor',
  'toString',
  'toJSON',
  'length',
  '',
  '\0',
  '\ud800',
  'a.b[0]',
];

export const TEXTS = [
  ...KEYS,
  ' ',
  '\udc00\ud800',
  '\\u0000',
  '\r\nX: 1',
  '\u202e\uffff',
  '%',
  '%ff%00',
  '\'"\\',
  '$1 $& $$ :id ?',
  '{a,"b"}',
  '{{max}} $t(required)',
  '{constructor}',
  '<b>&',
  '=1+1',
  '(*[',
  'ﷺİß',
  'j:{"a":1}',
  `e${'\u0301'.repeat(60)}`,
  // Cut at any even length, these end in half a character.
  `a${'😀'.repeat(40)}`,
  `a${'😀'.repeat(600)}`,
  'x'.repeat(7_000),
];

export const NUMBERS = [
  0,
  -1,
  0.1,
  1.5,
  50,
  100,
  1_440,
  10_080,
  36_500,
  100_000,
  1_000_000,
  2 ** 31,
  2 ** 53,
  1e21,
  1e308,
  1e-50,
  5e-324,
  raw('-0'),
  raw('1e999'),
  raw('-1e999'),
  'NaN',
  '٣',
  '9'.repeat(400),
];

export const DAYS = [
  '0000-01-01',
  '1000-01-01',
  '1883-11-18',
  '1969-12-31',
  '2027-02-30',
  '2027-03-14',
  '2027-13-01',
  '2038-01-20',
  '2999-12-31',
  '9999-12-31',
  '+275760-09-13',
];

export const TIMES = DAYS.flatMap((day) =>
  ['00:00+23:59', '02:30', '24:00', '23:59:59.999999999-23:59'].map((time) => `${day}T${time}`),
);

const DEPTH = 20_000;
const WRONG_TYPES = [
  undefined,
  null,
  true,
  7,
  'text',
  [],
  [null],
  [[]],
  {},
  { toString: 1, valueOf: 1 },
  { length: 1e9 },
  raw('['.repeat(DEPTH) + ']'.repeat(DEPTH)),
  raw(`${'{"a":'.repeat(DEPTH)}1${'}'.repeat(DEPTH)}`),
];

type Change = (valid: never) => unknown;

const becomes = (values: fc.Arbitrary<unknown>) => values.map<Change>((value) => () => value);
const anyOf = (values: unknown[]) => becomes(fc.constantFrom(...values));
const anyText = fc.oneof(
  { arbitrary: fc.constantFrom(...TEXTS), weight: 5 },
  fc.constantFrom('\0', '\ud800'),
  fc.string({ unit: 'binary' }),
);

/** Changes that keep the value's kind, and so are the likeliest to get past its schema. */
function nearMisses(valid: unknown): fc.Arbitrary<Change> {
  if (typeof valid === 'number') return anyOf(NUMBERS);
  if (Array.isArray(valid))
    return fc
      .constantFrom(0, 2, 60)
      .map((length) => (list: unknown[]) => Array(length).fill(list[0]));
  if (typeof valid === 'object')
    return fc
      .tuple(fc.constantFrom(...KEYS), fc.constantFrom(...WRONG_TYPES))
      .map(([key, value]) => (object: object) => ({ ...object, [key]: value }));
  if (/^\d{4}-\d\d-\d\d$/.test(String(valid))) return anyOf(DAYS);
  if (/^\d{4}-\d\d-\d\dT/.test(String(valid)))
    return fc.constantFrom(...TIMES).map((time) => (text: string) => text.replace(/^[^_]+/, time));
  return fc.oneof(
    becomes(anyText),
    anyText.map((tail) => (text: string) => text + tail),
  );
}

function fieldsOf(value: unknown, path: string[] = []): [string[], unknown][] {
  const inner = typeof value === 'object' && value ? Object.entries(value) : [];
  return [[path, value], ...inner.flatMap(([key, item]) => fieldsOf(item, [...path, key]))];
}

function changeAt(value, [key, ...rest]: string[], change: Change) {
  if (key !== undefined) {
    const inner = changeAt(value[key], rest, change);
    return Array.isArray(value) ? value.with(Number(key), inner) : { ...value, [key]: inner };
  }
  const changed = change(value as never);
  // The server may call a URL, so only its path is changed: the host stays the test's own.
  const isUrl = typeof value === 'string' && value.startsWith('http://');
  return isUrl && typeof changed === 'string' ? `${value}/${changed}` : changed;
}

/** The same draw for the same label and seed. */
export function draw<Value>(label: string, values: fc.Arbitrary<Value>) {
  const seed = fc.hash(`${SEED} ${label}`);
  return fc.sample(fc.noBias(values), { seed, numRuns: TRIES });
}

/** Ways to spoil one field, at any depth, of inputs that have this one's shape. */
export function mutationsOf(label: string, valid: unknown) {
  // By number, since some keys are random ids.
  return fieldsOf(valid).flatMap(([path, value], index) =>
    draw(
      `${label} ${index}`,
      fc.oneof(
        { arbitrary: nearMisses(value), weight: 6 },
        { arbitrary: anyOf(WRONG_TYPES), weight: 3 },
        fc.oneof(
          becomes(fc.jsonValue()),
          fc.constant<Change>((once) => [once, once]),
        ),
      ),
    ).map((change) => ({
      field: path.join('.'),
      apply: (input: unknown) => changeAt(input, path, change),
      describe: () => toJson(changeAt(value, [], change)).slice(-120),
    })),
  );
}

const HEADERS = {
  Authorization: ['Bearer', 'Bearer \xff\xfe', 'Basic Og==', `Bearer ${'x'.repeat(7_000)}`],
  'Idempotency-Key': ['\xff\xfe', "'\\u0000", 'x'.repeat(7_000)],
  'Content-Type': [
    '',
    ';;=',
    'text/plain',
    'multipart/form-data',
    'application/json',
    'application/json; charset=utf-16',
    'application/json; charset=utf-99',
    'application/json; charset',
    'application/x-www-form-urlencoded; charset=iso-8859-1',
  ],
  'Content-Encoding': ['gzip', 'br', 'deflate', 'constructor'],
  'Accept-Encoding': ['*;q=0', 'constructor', ';;,'],
  Cookie: [
    'lastVisit=%',
    'lastVisit=%00',
    'lastVisit=j:{"a":1}',
    'lastVisit=s:a.b',
    '__proto__=1; ;=',
  ],
  'X-Forwarded-For': [',,', 'nowhere', '\xff', 'x'.repeat(7_000)],
  Range: ['bytes=99999999-', 'bytes=5-1', 'lines'],
  'If-Match': ['"other"'],
  'If-Modified-Since': ['never'],
  Origin: ['null', '\xff'],
};

export const ODD_HEADERS = Object.entries(HEADERS).flatMap(([name, values]) =>
  values.map((value) => ({ [name]: value })),
);
export const oddHeader = fc.constantFrom(...ODD_HEADERS);

/** Cuts a body short, or overwrites one of its bytes. */
export const damage = fc
  .tuple(fc.nat(999), fc.constantFrom(undefined, 0, 0x22, 0xff))
  .map(([thousandths, byte]) => (body: Buffer) => {
    const at = Math.floor((body.length * thousandths) / 1000);
    return byte === undefined ? body.subarray(0, at) : Buffer.from(body).fill(byte, at, at + 1);
  });
