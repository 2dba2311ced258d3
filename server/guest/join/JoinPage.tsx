import { STARTING_PACE, waitRange } from '@turnlark/rules/line/quotes';
import type { VNode } from 'preact';
import type { LocationRow } from '../../src/db/models/locations';
import { Note } from '../page/Note';
import { Shell } from '../page/Shell';
import { wordRange } from '../page/words';
import type { Closure } from './closure';
import { JoinForm, type JoinFormProps } from './JoinForm';

export interface JoinPageProps extends JoinFormProps {
  location: LocationRow;
  /** The line closed while the form was being filled in. */
  closure: Closure | null;
  /** The form holds this browser's last visit. */
  remembered?: boolean;
}

export function JoinPage(props: JoinPageProps): VNode {
  const { words, location, closure, remembered } = props;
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
        {closure && (
          <Note icon="clock" tone="warning">
            <strong>{words.notices[closure.reason].title}</strong>
            {closure.reopens && <strong>{closure.reopens}</strong>}
            {words.join.keptForLater}
          </Note>
        )}
        {remembered && (
          <form class="note brand remembered" method="post">
            {words.join.remembered}
            <button class="text-button" name="forget" value="me">
              {words.join.forget}
            </button>
          </form>
        )}
        <JoinForm {...props} />
      </section>
    </Shell>
  );
}
