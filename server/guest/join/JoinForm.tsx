import { callingCode } from '@turnlark/rules/phones';
import type { LocationSettings } from '@turnlark/rules/types/location';
import type { VNode } from 'preact';
import { Icon } from '../page/Icon';
import { fill, type Words } from '../page/words';
import { wordDistance } from './distances';
import { Field, type FieldState } from './Field';

const BLANK_FORM = { name: '', phone: '', partySize: '1' };

/** A posted form, unchecked. */
export type SentForm = Record<string, unknown>;

export interface FormErrors {
  /** What is wrong with no one field. */
  general?: string;
  fields?: Record<string, string>;
}

export interface JoinFormProps {
  words: Words;
  location: LocationSettings;
  formKey: string;
  sent: SentForm;
  errors: FormErrors;
}

function StepButton({ step, label }: { step: 1 | -1; label: string }): VNode {
  return (
    <button type="button" class="step" data-step={step} aria-label={label} hidden>
      <Icon name={step > 0 ? 'plus' : 'minus'} />
    </button>
  );
}

export function JoinForm({ words, location, formKey, sent, errors }: JoinFormProps): VNode {
  const { join, language } = words;
  const { country, geofenceM } = location;
  const countryName = new Intl.DisplayNames(language, { type: 'region' }).of(country) ?? country;
  const { fields = {} } = errors;
  const firstWrong = Object.keys(BLANK_FORM).find((name) => name in fields);
  const general =
    errors.general ?? Object.entries(fields).find(([name]) => !(name in BLANK_FORM))?.[1];
  const field = (name: keyof typeof BLANK_FORM): FieldState => ({
    name,
    value: typeof sent[name] === 'string' ? sent[name] : BLANK_FORM[name],
    error: fields[name],
    focused: name === firstWrong,
  });

  return (
    <form
      class="stack"
      method="post"
      novalidate
      data-joining={join.joining}
      data-locating={geofenceM > 0 ? join.locating : undefined}
    >
      {general && (
        <p class="note danger" role="alert">
          <Icon name="warning" />
          {general}
        </p>
      )}
      <input type="hidden" name="key" value={formKey} />
      <Field
        {...field('name')}
        label={join.name}
        input={{ autocomplete: 'name', autocapitalize: 'words', spellcheck: false }}
      />
      <Field
        {...field('phone')}
        label={join.phone}
        hint={fill(join.phoneHint, { country: countryName, code: callingCode(country) })}
        input={{ type: 'tel', autocomplete: 'tel', required: true }}
      />
      <Field
        {...field('partySize')}
        label={join.partySize}
        input={{ inputmode: 'numeric', autocomplete: 'off', class: 'count' }}
        before={<StepButton step={-1} label={join.fewer} />}
        after={<StepButton step={1} label={join.more} />}
      />
      {geofenceM > 0 && !general && (
        <p class="note brand">
          <Icon name="pin" />
          {fill(join.nearbyOnly, { radius: wordDistance(language, country, geofenceM) })}
        </p>
      )}
      <button type="submit" class="button">
        {join.submit}
      </button>
      <p class="caption centred">{fill(join.consent, { business: location.name })}</p>
    </form>
  );
}
