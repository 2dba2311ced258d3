/** A drawn signature's points are whole numbers in this box, whatever the size of the pad. */
export const SIGNATURE_BOX = { width: 600, height: 200 } as const;

export type Stroke = [x: number, y: number][];

/** SVG path data. With round line caps, a stroke of one point shows as a dot. */
export function strokePath(strokes: readonly Stroke[]): string {
  return strokes
    .filter((stroke) => stroke.length > 0)
    .map((stroke) => {
      const points = stroke.map(([x, y]) => `${x} ${y}`).join('L');
      return `M${points}${stroke.length === 1 ? 'h0.1' : ''}`;
    })
    .join('');
}
