import type { VNode } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import type { Words } from '../page/words';

interface CancelPlaceProps {
  words: Words['room']['cancelPlace'];
  roomPath: string;
  startAsking: boolean;
}

/** Asks before cancelling. Without scripts each button loads the page in its next state. */
export function CancelPlace({ words, roomPath, startAsking }: CancelPlaceProps): VNode {
  const [choseToAsk, setChoseToAsk] = useState<boolean>();
  const asking = choseToAsk ?? startAsking;
  const safeButton = useRef<HTMLButtonElement>(null);
  useLayoutEffect(() => {
    if (choseToAsk !== undefined) safeButton.current?.focus();
  }, [choseToAsk]);

  const toggle = (event: Event): void => {
    event.preventDefault();
    setChoseToAsk(!asking);
  };

  if (!asking)
    return (
      <form action={roomPath} onSubmit={toggle}>
        <button ref={safeButton} class="button outline danger" name="ask" value="cancel">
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
          <button ref={safeButton} class="button">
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
