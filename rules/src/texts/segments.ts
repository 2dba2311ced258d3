const GSM_BASIC = new Set(
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà',
);
/** Each of these takes two units. */
const GSM_EXTENDED = new Set('\f^{}\\[~]|€');

/** Units in a text that goes alone, and in each part of a longer one. */
const ROOM = { gsm7: { alone: 160, part: 153 }, ucs2: { alone: 70, part: 67 } };

interface SegmentCount {
  /** How many SMS a carrier bills. */
  segments: number;
  /** The length as carriers count it. */
  units: number;
  encoding: keyof typeof ROOM;
  /** The characters that force UCS-2, each once. */
  unusual: string[];
}

function isUnusual(character: string): boolean {
  return !GSM_BASIC.has(character) && !GSM_EXTENDED.has(character);
}

export function isGsm7(text: string): boolean {
  return ![...text].some(isUnusual);
}

export function countSegments(text: string): SegmentCount {
  const characters = [...text];
  const unusual = [...new Set(characters.filter(isUnusual))];
  const encoding = unusual.length > 0 ? 'ucs2' : 'gsm7';
  const sizes = characters.map((character) =>
    encoding === 'gsm7' && GSM_EXTENDED.has(character) ? 2 : character.length,
  );
  const units = sizes.reduce((sum, size) => sum + size, 0);
  const { alone, part } = ROOM[encoding];

  // A character of two units is never split between parts.
  let [segments, free] = [0, 0];
  for (const size of sizes) {
    if (size > free) [segments, free] = [segments + 1, units > alone ? part : alone];
    free -= size;
  }
  return { segments, units, encoding, unusual };
}
