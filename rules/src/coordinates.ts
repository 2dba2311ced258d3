import type { Point } from './geofence';

const LONGEST_TEXT = 2_000;

const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;

/** A place's own pin comes before the centre of the map around it. */
const LINK_PATTERNS = [
  `!3d${DEGREES}!4d${DEGREES}`,
  `mlat=${DEGREES}&mlon=${DEGREES}`,
  `[?&](?:q|ll|query|coordinate)=${DEGREES}(?:,|%2C)(?:[+ ]|%20)?${DEGREES}`,
  `(?:@|^geo:)${DEGREES},${DEGREES}`,
  `#map=[\\d.]+/${DEGREES}/${DEGREES}`,
].map((pattern) => new RegExp(pattern, 'i'));

const AMOUNT = String.raw`(\d{1,3}(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  `^([NSEW+-])? ?${AMOUNT}(?: ?°(?: ?${AMOUNT} ?'(?: ?${AMOUNT} ?")?)?)? ?([NSEW])?$`,
);

interface Angle {
  degrees: number;
  /** Known only from a compass letter. */
  axis?: keyof Point;
}

function readAngle(text: string): Angle | null {
  const [, before = '', whole, minutes = '0', seconds = '0', after = ''] =
    ANGLE.exec(text.trim()) ?? [];
  if (!whole || (/[NSEW]/.test(before) && after)) return null;
  const size = [whole, minutes, seconds].reduce(
    (sum, amount, index) => sum + Number(amount.replace(',', '.')) / 60 ** index,
    0,
  );
  const marks = before + after;
  const degrees = /[SW-]/.test(marks) ? -size : size;
  return /[NSEW]/.test(marks) ? { degrees, axis: /[NS]/.test(marks) ? 'lat' : 'lng' } : { degrees };
}

function onEarth(lat: number, lng: number): Point | null {
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) return null;
  return { lat: Number(lat.toFixed(7)), lng: Number(lng.toFixed(7)) };
}

function pointOf(first: Angle | null, second: Angle | null): Point | null {
  if (!first || !second) return null;
  const axes = `${first.axis ?? ''} ${second.axis ?? ''}`.trim();
  if (axes === 'lng lat') return onEarth(second.degrees, first.degrees);
  return axes === '' || axes === 'lat lng' ? onEarth(first.degrees, second.degrees) : null;
}

/**
 * Reads what people copy from a map: "38.8977, -77.0365", 38°53'52"N 77°02'11"W, decimal commas,
 * or a link that holds the position. Null if the text has no position, or could mean two.
 */
export function parseCoordinates(pasted: string): Point | null {
  if (pasted.length > LONGEST_TEXT) return null;
  for (const pattern of LINK_PATTERNS) {
    const match = pattern.exec(pasted.trim());
    if (match) return onEarth(Number(match[1]), Number(match[2]));
  }

  const text = pasted
    .toUpperCase()
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[\s()[\]]+/g, ' ')
    .trim();
  // "48,85" is more likely one number than two.
  if (readAngle(text)) return null;
  const [point, rival] = [...text.matchAll(/ ?[,;/] ?| /g)].flatMap(
    ({ 0: gap, index }) =>
      pointOf(readAngle(text.slice(0, index)), readAngle(text.slice(index + gap.length))) ?? [],
  );
  return point && !rival ? point : null;
}
