import { waiverVersion } from '@turnlark/rules/waiver';
import type { VNode } from 'preact';
import { FieldError, InputField } from '../form/Field';
import { sentText, type FieldState, type SentForm } from '../form/state';
import type { Words } from '../page/words';
import { SIGNATURE_INPUTS } from './sentSignature';

interface WaiverFieldProps extends FieldState {
  words: Words['waiver'];
  text: string;
  sent: SentForm;
}

/** The waiver and a name to type. Its script adds the pad, and enables one of the two at a time. */
export function WaiverField({ words, text, sent, name, error, focused }: WaiverFieldProps): VNode {
  const { strokes, typedName } = SIGNATURE_INPUTS;
  return (
    <>
      <div class="waiver-text" role="region" aria-label={words.text} tabindex={0}>
        {text}
      </div>
      <input type="hidden" name={SIGNATURE_INPUTS.waiverVersion} value={waiverVersion(text)} />
      <div
        id={name}
        class={error ? 'field signature wrong' : 'field signature'}
        role="group"
        aria-label={words.signature}
        aria-describedby={error && `${name}-error`}
        tabindex={-1}
        autofocus={focused}
        data-start-by={typedName in sent ? 'typing' : 'drawing'}
      >
        <div class="field" data-by="drawing" hidden>
          <p class="label">{words.signature}</p>
          <div class="pad">
            <span class="caption">{words.signHere}</span>
            <canvas role="img" aria-label={words.pad} />
          </div>
          <input type="hidden" name={strokes} value={sentText(sent, strokes)} disabled />
        </div>
        <div data-by="typing">
          <InputField
            name={typedName}
            value={sentText(sent, typedName)}
            focused={false}
            label={words.typedName}
            input={{ autocomplete: 'off', autocapitalize: 'words', spellcheck: false }}
          />
        </div>
        <FieldError name={name} error={error} />
        <div class="pad-tools" data-by="drawing" hidden>
          <button type="button" class="text-button" data-switch-to="typing">
            {words.typeInstead}
          </button>
          <button type="button" class="text-button" data-clear>
            {words.clear}
          </button>
        </div>
        <div class="pad-tools" data-by="typing" hidden>
          <button type="button" class="text-button" data-switch-to="drawing">
            {words.drawInstead}
          </button>
        </div>
        <p class="caption">{words.agreement}</p>
      </div>
    </>
  );
}
