import { STARTING_PACE } from '@turnlark/rules/line/quotes';
import {
  fillTemplate,
  placeholderValues,
  PLACEHOLDERS_BY_KIND,
} from '@turnlark/rules/texts/templates';
import { localDay, plusDays, resolveTime, toInstant } from '@turnlark/rules/time';
import type { TemplateKind } from '@turnlark/rules/types/message';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';

/** As long as a real guest's link, so that the count of segments holds. */
const SAMPLE_LINK = '../w/k7Qm2xWd9RfT4bZp6HsN3v';
const SAMPLE_POSITION = 3;
const SAMPLE_TICKET = 42;
const SAMPLE_CLOCK = '18:30';

type SampleText = (kind: TemplateKind, template: string, position?: number) => string;

/** Fills a template as the server would, for a made-up guest of this location. */
export function useSampleText(): SampleText {
  const { t } = useTranslation('texts');
  const location = useCurrentLocation();
  const [tomorrow] = useState(() => plusDays(localDay(toInstant(Date.now()), location.tz), 1));

  return (kind, template, position) => {
    const known = PLACEHOLDERS_BY_KIND[kind];
    const guest = {
      name: t('editor.sampleName'),
      guestUrl: new URL(SAMPLE_LINK, location.joinUrl).href,
      position: known.includes('position') ? position || SAMPLE_POSITION : null,
      ticket: SAMPLE_TICKET,
      appointmentAt: known.includes('time')
        ? resolveTime(`${tomorrow}T${SAMPLE_CLOCK}`, location.tz)
        : null,
    };
    return fillTemplate(template.trim(), placeholderValues(guest, location, STARTING_PACE));
  };
}
