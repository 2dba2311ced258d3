import { CHANNELS } from '@turnlark/rules/types/message';
import type { VNode } from 'preact';
import { FieldError } from '../form/Field';
import type { FieldState } from '../form/state';
import type { Words } from '../page/words';

export function ChannelField({ words, ...field }: FieldState & { words: Words['join'] }): VNode {
  const chosen = CHANNELS.find((channel) => channel === field.value) ?? 'sms';
  return (
    <div class="field" role="radiogroup" aria-labelledby="channel-label">
      <span class="label" id="channel-label">
        {words.channel}
      </span>
      <div class="choices">
        {CHANNELS.map((channel) => (
          <label key={channel} class="tick">
            <input type="radio" name={field.name} value={channel} checked={channel === chosen} />
            {words.channels[channel]}
          </label>
        ))}
      </div>
      <FieldError {...field} />
    </div>
  );
}
