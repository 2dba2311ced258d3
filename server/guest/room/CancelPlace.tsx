import type { VNode } from 'preact';
import type { Words } from '../page/words';

/** The button that takes the focus when the question opens or closes. */
export const SAFE_CHOICE_ID = 'safe-choice';

interface CancelPlaceProps {
  words: Words['room']['cancelPlace'];
  roomPath: string;
  asking: boolean;
  onToggle?: () => void;
}

/** Asks before cancelling. Without scripts each button loads the page in its next state. */
export function CancelPlace({ words, roomPath, asking, onToggle }: CancelPlaceProps): VNode {
  const toggle = (event: Event): void => {
    event.preventDefault();
    onToggle?.();
  };

  if (!asking)
    return (
      <form action={roomPath} onSubmit={toggle}>
        <button id={SAFE_CHOICE_ID} class="button outline danger" name="ask" value="cancel">
          {words.open}
        </button>
      </form>
    );

  return (
    <section class="card stack question danger" aria-labelledby="question">
      <div>
        <h2 id="question">{words.question}</h2>
        <p>{words.warning}</p>
      </div>
      <div class="choices">
        <form action={roomPath} onSubmit={toggle}>
          <button id={SAFE_CHOICE_ID} class="button">
            {words.keep}
          </button>
        </form>
        <form action={`${roomPath}/cancel`} method="post">
          <button class="button outline danger">{words.confirm}</button>
        </form>
      </div>
    </section>
  );
}
