import type { Location } from '@turnlark/rules/types/location';
import type { VNode } from 'preact';
import { fieldState, type FormState } from '../form/state';
import { Note } from '../page/Note';
import { Shell } from '../page/Shell';
import type { Words } from '../page/words';
import { WaiverField } from './WaiverField';

export interface WaiverPageProps extends FormState {
  words: Words;
  location: Location;
  roomPath: string;
}

/** For a guest who was added without being there to sign. */
export function WaiverPage({ words, location, roomPath, ...form }: WaiverPageProps): VNode {
  const { waiver } = words;
  return (
    <Shell heading={location.name} subheading={waiver.subtitle}>
      <form class="card stack" method="post" novalidate>
        <h2>{waiver.title}</h2>
        {form.errors.general && (
          <Note icon="warning" tone="danger">
            {form.errors.general}
          </Note>
        )}
        <WaiverField
          {...fieldState(form, ['signature'], 'signature')}
          words={waiver}
          text={location.waiverText}
          sent={form.sent}
        />
        <button class="button">{waiver.submit}</button>
      </form>
      <a class="button outline" href={roomPath}>
        {waiver.later}
      </a>
    </Shell>
  );
}
