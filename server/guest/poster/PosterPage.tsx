import type { VNode } from 'preact';
import { fill } from '../page/words';
import { JoinCode } from './JoinCode';
import type english from './locales/en.json';

/** A longer name is set smaller, to stay within its band. */
const SHORT_NAME_LENGTH = 40;

interface Props {
  words: typeof english;
  name: string;
  joinUrl: string;
  codeSvg: string;
}

export function PosterPage({ words, name, joinUrl, codeSvg }: Props): VNode {
  return (
    <>
      <header class="tools">
        <p>{words.paper}</p>
        <button type="button" id="print">
          {words.print}
        </button>
      </header>
      <main class="sheet">
        <h1 class={name.length > SHORT_NAME_LENGTH ? 'long' : undefined}>{name}</h1>
        <div>
          <h2>{words.headline}</h2>
          <p class="lead">{words.lead}</p>
        </div>
        <JoinCode svg={codeSvg} label={fill(words.code, { name })} />
        <ol>
          {words.steps.map((step) => (
            <li key={step}>{step}</li>
          ))}
        </ol>
        <p class="address">
          {words.address} <strong>{joinUrl}</strong>
        </p>
      </main>
    </>
  );
}
