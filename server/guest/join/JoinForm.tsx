import { liveFields } from '@turnlark/rules/fields';
import { callingCode } from '@turnlark/rules/phones';
import type { Location } from '@turnlark/rules/types/location';
import type { VNode } from 'preact';
import { InputField } from '../form/Field';
import { fieldState, type FieldState, type FormErrors, type FormState } from '../form/state';
import { Icon } from '../page/Icon';
import { Note } from '../page/Note';
import { fill, type Words } from '../page/words';
import { WaiverField } from '../waiver/WaiverField';
import { answerName } from './answers';
import { ChannelField } from './ChannelField';
import { CustomField } from './CustomField';
import { wordDistance } from './distances';

export interface JoinFormProps extends FormState {
  words: Words;
  location: Location;
  formKey: string;
}

const countryNames: Record<string, Intl.DisplayNames> = {};

function nameCountry(language: string, country: string): string {
  countryNames[language] ??= new Intl.DisplayNames(language, { type: 'region' });
  return countryNames[language].of(country) ?? country;
}

function StepButton({ step, label }: { step: 1 | -1; label: string }): VNode {
  return (
    <button type="button" class="step" data-step={step} aria-label={label} hidden>
      <Icon name={step > 0 ? 'plus' : 'minus'} />
    </button>
  );
}

/** By field name, in the form's order. */
function labelsOf({ join, waiver }: Words, location: Location): Record<string, string> {
  return {
    name: join.name,
    phone: join.phone,
    ...(location.whatsappEnabled && { channel: join.channel }),
    partySize: join.partySize,
    ...Object.fromEntries(liveFields(location).map(({ id, label }) => [answerName(id), label])),
    ...(location.waiverText && { signature: waiver.signature }),
  };
}

/** On a long form most fields are out of sight, so the wrong ones are named at the top. */
function summarize(
  { join, language }: Words,
  labels: Record<string, string>,
  { general, fields }: FormErrors,
): string | undefined {
  if (!fields) return general;
  const withoutField = Object.keys(fields).find((name) => !(name in labels));
  if (withoutField) return fields[withoutField];
  const wrong = Object.entries(labels).flatMap(([name, label]) => (name in fields ? label : []));
  return fill(join.checkFields, { fields: new Intl.ListFormat(language).format(wrong) });
}

export function JoinForm({ words, location, formKey, sent, errors }: JoinFormProps): VNode {
  const { join, language } = words;
  const { country, geofenceM, waiverText } = location;
  const countryName = nameCountry(language, country);
  const labels = labelsOf(words, location);
  const summary = summarize(words, labels, errors);
  const form = { sent: { partySize: '1', ...sent }, errors };
  const field = (name: string): FieldState => fieldState(form, Object.keys(labels), name);

  return (
    <form
      id="join"
      class="stack"
      method="post"
      novalidate
      data-joining={join.joining}
      data-locating={geofenceM > 0 ? join.locating : undefined}
    >
      {summary && (
        <Note icon="warning" tone="danger">
          {summary}
        </Note>
      )}
      <input type="hidden" name="key" value={formKey} />
      <InputField
        label={join.name}
        input={{ autocomplete: 'name', autocapitalize: 'words', spellcheck: false }}
        {...field('name')}
      />
      <InputField
        required
        label={join.phone}
        hint={fill(join.phoneHint, { country: countryName, code: callingCode(country) })}
        input={{ type: 'tel', autocomplete: 'tel' }}
        {...field('phone')}
      />
      {location.whatsappEnabled && <ChannelField words={join} {...field('channel')} />}
      <InputField
        label={join.partySize}
        input={{ inputmode: 'numeric', autocomplete: 'off', class: 'count' }}
        before={<StepButton step={-1} label={join.fewer} />}
        after={<StepButton step={1} label={join.more} />}
        {...field('partySize')}
      />
      {liveFields(location).map((definition) => (
        <CustomField
          key={definition.id}
          words={join}
          definition={definition}
          {...field(answerName(definition.id))}
        />
      ))}
      {waiverText && (
        <>
          <h3 class="section-title">{words.waiver.title}</h3>
          <WaiverField words={words.waiver} text={waiverText} sent={sent} {...field('signature')} />
        </>
      )}
      {geofenceM > 0 && (
        <Note icon="pin" tone="brand">
          {fill(join.nearbyOnly, { radius: wordDistance(language, country, geofenceM) })}
        </Note>
      )}
      <button type="submit" class="button">
        {join.submit}
      </button>
      <p class="caption centred">{fill(join.consent, { business: location.name })}</p>
    </form>
  );
}
