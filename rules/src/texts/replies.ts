export type ReplyMeaning =
  'confirm' | 'cancel' | 'cancelQuietly' | 'more' | 'stop' | 'start' | 'help' | 'unknown';

const WORDS: [ReplyMeaning, string[]][] = [
  ['confirm', ['Y', 'YES', '1']],
  ['cancel', ['C']],
  // Carriers take CANCEL for an opt-out, so an answer to it would not arrive.
  ['cancelQuietly', ['CANCEL']],
  ['more', ['MORE']],
  ['stop', ['STOP', 'STOPALL', 'UNSUBSCRIBE', 'END', 'QUIT', 'REVOKE', 'OPTOUT']],
  ['start', ['START', 'UNSTOP']],
  ['help', ['HELP']],
];

/** Only a whole message counts: "Don't cancel" must not cancel. */
export function readReply(body: string): ReplyMeaning {
  const text = body
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .toUpperCase();
  const word = /^[\u00A1"'\u2018\u201C]*([A-Z1]+)\p{P}*$/u.exec(text)?.[1] ?? '';
  return WORDS.find(([, words]) => words.includes(word))?.[0] ?? 'unknown';
}

/** True for STOP, false for START, and null for any other reply. */
export function readOptOut(body: string): boolean | null {
  const meaning = readReply(body);
  return meaning === 'stop' || meaning === 'start' ? meaning === 'stop' : null;
}
