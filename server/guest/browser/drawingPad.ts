import { SIGNATURE_BOX } from '@turnlark/rules/signatureShape';
import SignaturePad, { type PointGroup } from 'signature_pad';

type Strokes = [number, number][][];

/** The stylesheet inverts the ink in dark mode. */
const PEN: Omit<PointGroup, 'points'> = {
  penColor: 'black',
  dotSize: 1.5,
  minWidth: 0.8,
  maxWidth: 2,
  velocityFilterWeight: 0.7,
  compositeOperation: 'source-over',
};
/** Strokes keep no times, and the pen needs a speed to redraw them. */
const MS_PER_POINT = 16;

const within = (max: number, value: number): number =>
  Math.min(max, Math.max(0, Math.round(value)));

/**
 * Keeps a drawing in `input`, in the signature box's units, so that it survives a turn of the phone
 * and a refused form. Returns the function that clears it.
 */
export function startDrawingPad(canvas: HTMLCanvasElement, input: HTMLInputElement): () => void {
  const pad = new SignaturePad(canvas, { ...PEN, minDistance: 2 });
  const pixelsPerUnit = (): number => canvas.offsetWidth / SIGNATURE_BOX.width;

  function redraw(): void {
    const scale = pixelsPerUnit();
    canvas.width = canvas.offsetWidth * devicePixelRatio;
    canvas.height = canvas.offsetHeight * devicePixelRatio;
    canvas.getContext('2d')?.scale(devicePixelRatio, devicePixelRatio);
    const strokes = JSON.parse(input.value || '[]') as Strokes;
    pad.fromData(
      strokes.map((stroke) => ({
        ...PEN,
        points: stroke.map(([x, y], index) => ({
          x: x * scale,
          y: y * scale,
          time: (index + 1) * MS_PER_POINT,
          pressure: 0,
        })),
      })),
    );
    canvas.parentElement?.classList.toggle('inked', strokes.length > 0);
  }

  pad.addEventListener('beginStroke', () => {
    // Puts the keyboard away, which would cover the pad or the button below it.
    (document.activeElement as HTMLElement | null)?.blur();
    canvas.parentElement?.classList.add('inked');
  });
  pad.addEventListener('endStroke', () => {
    const scale = pixelsPerUnit();
    const { width, height } = SIGNATURE_BOX;
    const strokes: Strokes = pad
      .toData()
      .map(({ points }) =>
        points.map(({ x, y }) => [within(width, x / scale), within(height, y / scale)]),
      );
    input.value = JSON.stringify(strokes);
  });
  // Chrome would take a quick last stroke for a fling, and swallow the next tap to stop it.
  canvas.addEventListener('touchmove', (event) => event.preventDefault(), { passive: false });
  new ResizeObserver(redraw).observe(canvas);

  return () => {
    input.value = '';
    redraw();
  };
}
