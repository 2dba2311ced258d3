import { STARTING_PACE, waitRange } from '@turnlark/rules/line/quotes';
import type { VNode } from 'preact';
import type { LocationRow } from '../../src/db/models/locations';
import { Shell } from '../page/Shell';
import { wordRange } from '../page/words';
import { JoinForm, type JoinFormProps } from './JoinForm';

export function JoinPage(props: JoinFormProps & { location: LocationRow }): VNode {
  const { words, location } = props;
  const { ranked = 0, pace = STARTING_PACE } = location.tally ?? {};
  const range = waitRange(ranked + 1, pace, location);
  return (
    <Shell heading={location.name} subheading={words.join.subtitle}>
      <dl class="card figures">
        <div>
          <dt>{words.join.waiting}</dt>
          <dd>{ranked === 0 ? words.join.nobody : ranked.toLocaleString(words.language)}</dd>
        </div>
        {range && (
          <div>
            <dt>{words.join.estimate}</dt>
            <dd>{wordRange(words.wait, range)}</dd>
          </div>
        )}
      </dl>
      <section class="card stack">
        <h2>{words.join.title}</h2>
        <JoinForm {...props} />
      </section>
    </Shell>
  );
}
