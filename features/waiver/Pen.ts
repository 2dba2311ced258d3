import { SIGNATURE_BOX, type Stroke } from '@turnlark/rules/signatureShape';

/** Points closer together than this add bytes and no detail. */
const LEAST_STEP = 2;

interface Size {
  width: number;
  height: number;
}

function within(value: number, max: number): number {
  return Math.min(Math.max(Math.round(value), 0), max);
}

/** Turns touches on a pad of any shape into strokes. The pad shows the middle of the signature's box. */
export class Pen {
  private pad: Size = SIGNATURE_BOX;
  private stroke: Stroke = [];

  fit(pad: Size): void {
    this.pad = pad;
  }

  /** Gives the stroke so far. */
  moveTo(touch: { x: number; y: number }): Stroke {
    const { width, height } = SIGNATURE_BOX;
    const scale = Math.min(width / this.pad.width, height / this.pad.height);
    const x = within(width / 2 + (touch.x - this.pad.width / 2) * scale, width);
    const y = within(height / 2 + (touch.y - this.pad.height / 2) * scale, height);
    const last = this.stroke.at(-1);
    if (!last || Math.hypot(x - last[0], y - last[1]) >= LEAST_STEP) {
      this.stroke = [...this.stroke, [x, y]];
    }
    return this.stroke;
  }

  /** Gives the finished stroke. */
  lift(): Stroke {
    const { stroke } = this;
    this.stroke = [];
    return stroke;
  }
}
