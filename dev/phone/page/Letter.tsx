import type { VNode } from 'preact';
import type { PhoneMail } from '../types';
import { shownTime } from './format';
import { LinkedText } from './LinkedText';
import { TopBar } from './TopBar';

export function Letter({ mail, onBack }: { mail: PhoneMail; onBack: () => void }): VNode {
  return (
    <>
      <TopBar title={mail.to} subtitle={shownTime(mail.at)} onBack={onBack} />
      <article class="letter" tabIndex={0}>
        <h2>{mail.subject}</h2>
        <p>
          <LinkedText text={mail.text} />
        </p>
      </article>
    </>
  );
}
