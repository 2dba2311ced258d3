export const MAX_ADDRESS_LENGTH = 200;

const HOST = /^([a-z\d]([a-z\d-]*[a-z\d])?\.)*[a-z\d]([a-z\d-]*[a-z\d])?$|^\[[a-f\d:]+\]$/;

/** Hosts that cannot be on the internet. iOS allows plain HTTP to no other names. */
const LOCAL_HOSTS = [
  /^[a-z\d-]+$/,
  /\.local$/,
  /^(10|127)(\.\d+){3}$/,
  /^(192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$/,
  /^\[(::1\]|f[cd][a-f\d]{2}:|fe80:)/,
];

const SCHEME = /^([a-z]+)(?::\/+|\/\/)|^(https?):/;

/** The origins that the text may mean, the safest first. */
type Reading = { origins: string[] } | { fault: 'unreadable' | 'notSecure' };

function parse(text: string): URL | undefined {
  try {
    const url = new URL(text);
    // With a user name, it is an email address or one host dressed up as another.
    return HOST.test(url.hostname) && !url.username && !url.password ? url : undefined;
  } catch {
    return undefined;
  }
}

function isSafe({ protocol, hostname }: URL): boolean {
  return protocol === 'https:' || LOCAL_HOSTS.some((pattern) => pattern.test(hostname));
}

/** Reads a server's address as people type it, or from any link to one of its pages. */
export function readAddress(typed: string): Reading {
  if (typed.length > MAX_ADDRESS_LENGTH) return { fault: 'unreadable' };
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\s*([.:/])\s*/g, '$1')
    .replace(/^[\s<("'“‘]+|[\s>)"'”’.,;]+$/g, '');
  const [prefix = '', slashed, bare] = SCHEME.exec(text) ?? [];
  const scheme = slashed ?? bare;
  const urls = ['https', 'http']
    .filter((known) => !scheme || scheme === known)
    .flatMap((known) => parse(`${known}://${text.slice(prefix.length)}`) ?? []);
  if (urls.length === 0) return { fault: 'unreadable' };
  const origins = urls.filter(isSafe).map(({ origin }) => origin);
  return origins.length > 0 ? { origins } : { fault: 'notSecure' };
}
