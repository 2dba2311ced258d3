// Without 202, so that tests can use (202) 555-01xx for numbers they spell out.
const AREA_CODES = [
  201, 203, 205, 206, 207, 208, 209, 210, 212, 213, 214, 215, 216, 217, 218, 219, 301, 302, 303,
  304, 305, 307, 308, 309, 310, 312, 313, 314, 315, 316, 317, 318, 319, 401, 402, 404, 405, 406,
  407, 408, 409, 410, 412, 413, 414, 415, 417, 419, 501, 502, 503, 504, 505, 507, 508, 509, 510,
];

/** The nth valid, fictional US number, in E.164. */
export function nthPhone(index: number) {
  const areaCode = AREA_CODES[Math.floor(index / 100)];
  if (!areaCode) throw new Error(`There are only ${AREA_CODES.length * 100} test phones`);
  return `+1${areaCode}55501${String(index % 100).padStart(2, '0')}`;
}

let issued = 0;

/** A number that this process has not handed out before. */
export function uniquePhone() {
  return nthPhone(issued++);
}
