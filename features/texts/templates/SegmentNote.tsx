import { countSegments } from '@turnlark/rules/texts/segments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';

const MOST_NAMED = 4;
const LONGEST_WORD = 20;
const INVISIBLE = /[\s\p{C}\p{M}]/u;

/** What a text costs to send by SMS, and which characters make it cost more. */
export function SegmentNote({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('texts', { keyPrefix: 'segments' });
  const { segments, units, unusual } = countSegments(text);
  const visible = unusual.filter((character) => !INVISIBLE.test(character));

  // A curly apostrophe is hard to make out without its word.
  function pointOut(character: string): string {
    const word = text.split(/\s/).find((found) => found.includes(character)) ?? character;
    return word === character || word.length > LONGEST_WORD
      ? character
      : t('within', { character, word });
  }

  const named =
    visible.slice(0, MOST_NAMED).map(pointOut).join(', ') +
    (visible.length > MOST_NAMED ? ' …' : '');
  return (
    <>
      <View>
        <AppText variant="label" color="textSecondary">
          {t('characters', { count: units })} · {t('billed', { count: segments })}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('varies')}
        </AppText>
      </View>
      {unusual.length > 0 && (
        <Notice tone="warning" message={named ? t('unusual', { named }) : t('invisible')} />
      )}
    </>
  );
}
