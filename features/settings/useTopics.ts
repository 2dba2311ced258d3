import { liveFields } from '@turnlark/rules/fields';
import type { Location } from '@turnlark/rules/types/location';
import { TEMPLATE_KINDS } from '@turnlark/rules/types/message';
import { formatInZone } from '@turnlark/rules/time';
import { useTranslation } from 'react-i18next';
import ArticleLine from 'react-native-remix-icon/src/icons/ArticleLine';
import MapPinLine from 'react-native-remix-icon/src/icons/MapPinLine';
import Message2Line from 'react-native-remix-icon/src/icons/Message2Line';
import Notification3Line from 'react-native-remix-icon/src/icons/Notification3Line';
import PlugLine from 'react-native-remix-icon/src/icons/PlugLine';
import QuillPenLine from 'react-native-remix-icon/src/icons/QuillPenLine';
import ShieldUserLine from 'react-native-remix-icon/src/icons/ShieldUserLine';
import Store2Line from 'react-native-remix-icon/src/icons/Store2Line';
import SurveyLine from 'react-native-remix-icon/src/icons/SurveyLine';
import TabletLine from 'react-native-remix-icon/src/icons/TabletLine';
import TimeLine from 'react-native-remix-icon/src/icons/TimeLine';
import Tv2Line from 'react-native-remix-icon/src/icons/Tv2Line';
import type { Glyph } from '@/components/ui/Icon';
import { cityOf } from '@/features/locations/placeOptions';
import { isOn } from '@/features/texts/templates/triggers';
import { daysOff, EVERY_DAY, shiftsOf } from './hours/schedule';

/** Each topic's name is the last part of its address. */
const ICONS = {
  details: Store2Line,
  limits: TimeLine,
  fields: SurveyLine,
  waiver: QuillPenLine,
  geofence: MapPinLine,
  notifications: Notification3Line,
  templates: Message2Line,
  room: ArticleLine,
  display: Tv2Line,
  kiosk: TabletLine,
  privacy: ShieldUserLine,
  integrations: PlugLine,
};

export type Topic = keyof typeof ICONS;

interface TopicSummary {
  icon: Glyph;
  label: string;
  /** How the topic is set now, in a few words. */
  detail: string;
}

const EXCERPT_LENGTH = 36;

function excerpt(text: string): string {
  const letters = [...text.replace(/\s+/g, ' ').trim()];
  const shown = letters.slice(0, EXCERPT_LENGTH).join('');
  return letters.length > EXCERPT_LENGTH ? `${shown.replace(/,? \S*$/, '')}…` : shown;
}

/** Near enough for one line, and spares the menu the Markdown parser. */
function firstLine(markdown: string): string {
  return markdown
    .replace(/\]\([^)]*\)|^[#>-]+|[*[]/gm, '')
    .trim()
    .replace(/\n.*/s, '');
}

export function useTopics(): (topic: Topic, location: Location) => TopicSummary {
  const { t, i18n } = useTranslation('settings');
  const clock = (time: string): string =>
    formatInZone(`2000-01-01T${time}Z`, 'UTC', 'time', i18n.language);

  function wordHours({ hours }: Location): string {
    if (!hours) return t('limits.anyTime');
    const shifts = shiftsOf(hours);
    const count = EVERY_DAY.length - daysOff(shifts).length;
    const days = count === EVERY_DAY.length ? t('limits.daily') : t('limits.openDays', { count });
    const [only, other] = shifts;
    return only && !other
      ? t('limits.between', { days, opens: clock(only.opens), closes: clock(only.closes) })
      : days;
  }

  const states: Record<Topic, (location: Location) => (string | false)[]> = {
    details: ({ tz, longTerm, defaultServiceMin: minutes }) => [
      t('details.zone', { city: cityOf(tz) }),
      longTerm ? t('details.longTerm') : t('details.pace', { minutes }),
    ],
    limits: (location) => [
      wordHours(location),
      location.cap !== null && t('limits.capped', { count: location.cap }),
      location.onePlacePerPhone && t('limits.onePlace'),
    ],
    fields: (location) => {
      const labels = liveFields(location).map(({ label }) => label);
      return [t('fields.count', { count: labels.length }), excerpt(labels.join(', '))];
    },
    waiver: ({ waiverText }) => [t(waiverText ? 'on' : 'off'), excerpt(waiverText)],
    geofence: ({ geofenceM: meters }) => [meters > 0 ? t('geofence.within', { meters }) : t('off')],
    notifications: ({ whatsappEnabled, quietHours }) => [
      t(whatsappEnabled ? 'notifications.both' : 'notifications.smsOnly'),
      quietHours !== null &&
        t('notifications.quiet', { from: clock(quietHours.from), to: clock(quietHours.to) }),
    ],
    templates: (location) => {
      const on = TEMPLATE_KINDS.filter((kind) => isOn(kind, location)).length;
      const count = Object.keys(location.templates).length;
      return [
        t('templates.on', { on, all: TEMPLATE_KINDS.length }),
        t('templates.reworded', { count }),
      ];
    },
    integrations: () => [t('integrations.detail')],
    room: ({ waitingRoomMd }) => [excerpt(firstLine(waitingRoomMd)) || t('room.none')],
    display: ({ displayTicketsOnly }) => [
      t(displayTicketsOnly ? 'display.tickets' : 'display.names'),
    ],
    kiosk: ({ hasKioskPin }) => [t(hasKioskPin ? 'kiosk.ready' : 'kiosk.noPin')],
    privacy: ({ retentionDays: count }) => [
      count ? t('privacy.days', { count }) : t('privacy.kept'),
    ],
  };

  return (topic, location) => ({
    icon: ICONS[topic],
    label: t(`${topic}.title`),
    detail: states[topic](location).filter(Boolean).join(' · '),
  });
}
