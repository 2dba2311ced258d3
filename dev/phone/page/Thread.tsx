import type { VNode } from 'preact';
import type { PhoneText } from '../types';
import { shownPhone, shownTime } from './format';
import { LinkedText } from './LinkedText';
import { ReplyBox } from './ReplyBox';
import { TopBar } from './TopBar';

interface Props {
  phone: string;
  name?: string;
  texts: PhoneText[];
  onBack: () => void;
}

export function Thread({ phone, name, texts, onBack }: Props): VNode {
  return (
    <>
      <TopBar title={`${name || 'Guest'}'s phone`} subtitle={shownPhone(phone)} onBack={onBack} />
      <div class="thread" role="log" aria-label="Texts" tabIndex={0}>
        <ol>
          {texts.map((text) => (
            <li key={text.id} class={text.fromGuest ? 'text mine' : 'text'}>
              <p class="bubble" dir="auto">
                <LinkedText text={text.body} />
              </p>
              <time dateTime={text.at}>
                {text.channel === 'whatsapp' && 'WhatsApp · '}
                {shownTime(text.at)}
              </time>
            </li>
          ))}
        </ol>
      </div>
      <ReplyBox phone={phone} />
    </>
  );
}
