import { LIMITS } from '@turnlark/rules/limits';
import { locate } from '../browser/locate';
import { startSignature } from '../browser/signature';

const form = document.getElementById('join') as HTMLFormElement;
const partySize = form.querySelector('#partySize') as HTMLInputElement;
const submit = form.querySelector('[type=submit]') as HTMLButtonElement;
const submitLabel = submit.textContent;
const positionInputs = form.appendChild(
  Object.assign(document.createElement('div'), { hidden: true }),
);

function showBusy(label?: string): void {
  submit.textContent = label ?? submitLabel;
  submit.classList.toggle('busy', label !== undefined);
}

async function submitWithPosition(): Promise<void> {
  positionInputs.replaceChildren(
    ...Object.entries(await locate()).map(([name, value]) =>
      Object.assign(document.createElement('input'), {
        type: 'hidden',
        name,
        value: String(value),
      }),
    ),
  );
  showBusy(form.dataset.joining);
  form.submit();
}

startSignature();

for (const button of form.querySelectorAll<HTMLButtonElement>('[data-step]')) {
  button.hidden = false;
  button.addEventListener('click', () => {
    const stepped = (parseInt(partySize.value, 10) || 0) + Number(button.dataset.step);
    partySize.value = String(Math.min(LIMITS.partySize, Math.max(1, stepped)));
  });
}

// The button stays enabled: the form's key makes a second tap harmless, and a stalled one needs it.
form.addEventListener('submit', (event) => {
  const { locating, joining } = form.dataset;
  showBusy(locating ?? joining);
  if (!locating) return;
  event.preventDefault();
  void submitWithPosition();
});

// Back can bring the page back just as it was left.
addEventListener('pageshow', () => showBusy());
