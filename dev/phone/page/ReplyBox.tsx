import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { PHONE_PATH } from '../types';
import { Icon } from './Icon';

const QUICK_REPLIES = ['Y', 'C', 'MORE'];

export function ReplyBox({ phone }: { phone: string }): VNode {
  const [draft, setDraft] = useState('');
  const [state, setState] = useState<'idle' | 'sending' | 'failed'>('idle');

  async function send(body: string): Promise<boolean> {
    setState('sending');
    const response = await fetch(`${PHONE_PATH}/replies`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ from: phone, body }),
    }).catch(() => Response.error());
    setState(response.ok ? 'idle' : 'failed');
    return response.ok;
  }

  async function sendDraft(event: Event): Promise<void> {
    event.preventDefault();
    if (await send(draft)) setDraft((typed) => (typed === draft ? '' : typed));
  }

  return (
    <form class="reply-box" onSubmit={sendDraft}>
      {state === 'failed' && (
        <p class="problem" role="alert">
          Not delivered. Check that the server is running, then send it again.
        </p>
      )}
      <div class="quick-replies" role="group" aria-label="Quick replies">
        {QUICK_REPLIES.map((reply) => (
          <button
            key={reply}
            type="button"
            disabled={state === 'sending'}
            onClick={() => send(reply)}
          >
            {reply}
          </button>
        ))}
      </div>
      <input
        aria-label="Reply"
        placeholder="Text message"
        autocomplete="off"
        enterkeyhint="send"
        value={draft}
        onInput={(event) => setDraft(event.currentTarget.value)}
      />
      <button class="round send" aria-label="Send" disabled={state === 'sending' || !draft.trim()}>
        <Icon name="send" />
      </button>
    </form>
  );
}
