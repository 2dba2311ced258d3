import { formatInZone, isIsoTime } from '@turnlark/rules/time';
import type { FieldAnswers } from '@turnlark/rules/types/entry';
import type { FieldDef } from '@turnlark/rules/types/location';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { themedStyles } from '@/theme/themedStyles';

/** An answer longer than this gets a row to itself. */
const SHORT_LENGTH = 32;

interface Props {
  fields: FieldDef[];
  answers: FieldAnswers;
}

/** What a guest answered, also to questions that have since been removed. */
export function Answers({ fields, answers }: Props): ReactElement | null {
  const styles = useStyles();
  const { t, i18n } = useTranslation('fields');

  function wordAnswer({ id, type }: FieldDef): string {
    const answer = answers[id] ?? '';
    if (typeof answer === 'boolean') return t(answer ? 'yes' : 'no');
    const noon = `${answer}T12:00:00Z`;
    return type === 'date' && isIsoTime(noon)
      ? formatInZone(noon, 'UTC', 'date', i18n.language)
      : String(answer);
  }

  const given = fields
    .map((field) => ({ ...field, text: wordAnswer(field) }))
    .filter(({ text }) => text !== '');
  if (given.length === 0) return null;
  return (
    <View role="list" aria-label={t('answers')} style={styles.answers}>
      {given.map(({ id, label, archived, text }) => (
        <View
          key={id}
          role="listitem"
          style={[styles.answer, text.length > SHORT_LENGTH && styles.long]}
        >
          <AppText variant="caption" color="textMuted">
            {archived ? t('removed', { label }) : label}
          </AppText>
          <AppText selectable variant="label">
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    rowGap: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  answer: { flexGrow: 1, flexBasis: '40%' },
  long: { flexBasis: '100%' },
}));
