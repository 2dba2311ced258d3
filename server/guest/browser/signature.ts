import { startDrawingPad } from './drawingPad';

/** Offers the pad beside the typed name, if the page has a waiver. Only the one in view is sent. */
export function startSignature(): void {
  const field = document.getElementById('signature');
  if (!field) return;
  const drawn = field.querySelector('[data-by=drawing] input') as HTMLInputElement;
  const typed = field.querySelector('[data-by=typing] input') as HTMLInputElement;
  const parts = field.querySelectorAll<HTMLElement>('[data-by]');

  function signBy(way?: string): void {
    for (const part of parts) part.hidden = part.dataset.by !== way;
    drawn.disabled = way !== 'drawing';
    typed.disabled = way !== 'typing';
  }

  signBy(field.dataset.startBy);
  const clear = startDrawingPad(field.querySelector('canvas') as HTMLCanvasElement, drawn);
  field.querySelector('[data-clear]')?.addEventListener('click', clear);
  for (const button of field.querySelectorAll<HTMLElement>('[data-switch-to]')) {
    button.addEventListener('click', () => {
      signBy(button.dataset.switchTo);
      (typed.disabled ? field : typed).focus();
    });
  }
}
