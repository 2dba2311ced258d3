import { foldName } from './names';
import type { Entry } from './types/entry';
import type { Location } from './types/location';

/** All that the public display knows of a guest. */
export type DisplayName = { name: string } | { ticket: Entry['ticket'] };

function oneOf(words: string): (word: string) => boolean {
  const known = new Set(words.split(/\s+/));
  return (word) => known.has(foldName(word));
}

/** Beside one of these, even the first word may be a surname: "Sra. García López". */
const goesWithSurname = oneOf(`mr mrs ms miss mx mister madam dr dra doctor prof professor rev fr
  father pastor rabbi judge officer coach capt captain sgt lt col sr sra srta senor senora senorita
  senhor senhora mme mlle monsieur madame herr frau sig signor signora the los las les family fam
  familia famille familie famiglia party group table`);
const isParticle = oneOf('da das de del della den der di do dos du el la le mac mc st ter van von');
const isSuffix = oneOf('jr sr ii iii iv md phd dds dvm esq');
/** Of the commonest surnames, those that are seldom first names. */
const isCommonSurname = oneOf(`smith johnson williams brown jones miller davis moore
  white harris thompson robinson young wright hill green adams baker hall campbell roberts phillips
  evans turner edwards collins murphy cook rogers peterson davies hughes wood
  garcia torres flores rivera diaz reyes morales ortiz ramos ruiz mendoza castillo moreno romero
  herrera medina aguilar vargas castro guzman munoz silva santos souza sousa oliveira pereira ferreira
  muller schmidt schneider fischer weber dubois dupont rossi russo nagy kovacs toth szabo horvath
  nguyen tran pham huynh phan vo bui ngo wang zhang liu chen yang huang zhao wu zhou xu zhu wong chan
  chang park choi kang sato suzuki takahashi tanaka watanabe yamamoto nakamura kobayashi
  patel singh kaur sharma gupta shah khan cohen`);
const SURNAME_SHAPE =
  /^(?:o['’]|al-)\p{L}|\p{L}{3}(?:sk[iy]|enko|escu|poulos|[ое]ва?|ский|ская|енко)$/iu;
/** These fit first names too (Wilson, McKenzie, Parvez), so they count only in a lone word. */
const isSharedName = oneOf('wilson anderson cruz');
const SHARED_SHAPE = /^(?:mc|d['’]|el-)\p{L}|\p{L}{3}(?:ez|ova?|ska)$/iu;

const DECORATION = /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Variation_Selector}|\p{Cf}/gu;
/** Digits and signs mean a phone, an email or a note. */
const NOT_IN_A_NAME = /[^\p{L}\p{M}\s.,'’-]/u;
/** In these the surname usually leads, often unspaced, and one character can be all of it. */
const SURNAME_FIRST_SCRIPT = /[\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana}]/u;

function wordsOf(text: string): string[] {
  return text.match(/\p{L}[\p{L}\p{M}'’-]*/gu) ?? [];
}

function initialOf(word: string): string {
  return `${[...word.toUpperCase()][0]}.`;
}

/** Capitals that mark the first word as a surname or hide one in it: "DUPONT Marie", "AnaSouza". */
function hasTellingCapitals([first = '', ...rest]: string[]): boolean {
  return rest.length === 0
    ? /.\p{Lu}/u.test(first) && /\p{Ll}/u.test(first)
    : /^\P{Ll}+\p{Lu}$/u.test(first) && /\p{Ll}/u.test(rest.join(''));
}

function looksLikeSurname(word: string, isAlone: boolean): boolean {
  if (isCommonSurname(word) || SURNAME_SHAPE.test(word)) return true;
  return (
    isAlone &&
    (isSharedName(word) || SHARED_SHAPE.test(word) || word.split('-').some(isCommonSurname))
  );
}

/** The first name and last initial, or null when the first name cannot be told from the rest. */
function shorten(typed: string): string | null {
  const name = typed.replace(DECORATION, '').normalize('NFKC');
  if (NOT_IN_A_NAME.test(name) || SURNAME_FIRST_SCRIPT.test(name)) return null;

  const parts = name
    .split(',')
    .map((part) => wordsOf(part).filter((word, at, all) => at < all.length - 1 || !isSuffix(word)))
    .filter((words) => words.length > 0);
  if (parts.length > 2 || parts.flat().some(goesWithSurname)) return null;

  // A comma puts the surname first: "García, Lucía".
  const [given = [], beforeComma] = parts.reverse();
  const [first, ...rest] = given;
  const isAlone = parts.flat().length === 1;
  if (!first || isParticle(first) || looksLikeSurname(first, isAlone) || hasTellingCapitals(given))
    return null;

  const surname = beforeComma ? beforeComma.find((word) => !isParticle(word)) : rest.at(-1);
  // What is left of "Quill," or "Quill Jr." is the surname.
  if (!beforeComma && (name.trim().endsWith(',') || (!surname && wordsOf(name).length > 1)))
    return null;
  const shown = first.length === 1 ? initialOf(first) : first;
  return surname ? `${shown} ${initialOf(surname)}` : shown;
}

/** In doubt it is the ticket, which gives nobody away. */
export function displayName(
  entry: Pick<Entry, 'name' | 'ticket'>,
  { displayTicketsOnly }: Pick<Location, 'displayTicketsOnly'>,
): DisplayName {
  const name = displayTicketsOnly ? null : shorten(entry.name);
  return name ? { name } : { ticket: entry.ticket };
}
