import { formatInZone } from '@turnlark/rules/time';
import { DATE_ORDERS } from '@turnlark/rules/types/imports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CalendarLine from 'react-native-remix-icon/src/icons/CalendarLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { OnlineButton } from '@/features/settings/OnlineButton';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { StepHeading } from './StepHeading';
import { StepPage } from './StepPage';
import type { StepProps } from './useImport';

/** Neither reading starts out chosen: a wrong one would put the whole line out of order. */
export function DatesStep({ flow, draft }: StepProps): ReactElement | null {
  const { t, i18n } = useTranslation('importing');
  const [dateOrder, setDateOrder] = useState(draft.options.dateOrder);
  const example = draft.preview.dateQuestion;
  if (!example) return null;

  const question = t('dates.question', { row: example.row, value: example.value });
  return (
    <StepPage
      flow={flow}
      action={
        <OnlineButton
          label={t('continue')}
          busy={flow.isBusy}
          disabled={!dateOrder}
          onPress={() => flow.answer({ dateOrder })}
        />
      }
    >
      <StepHeading step="dates" />
      <Card role="radiogroup" aria-label={question} title={question}>
        {DATE_ORDERS.map((order) => (
          <ChoiceCard
            key={order}
            icon={CalendarLine}
            label={formatInZone(`${example[order]}T12:00:00Z`, 'UTC', 'date', i18n.language)}
            detail={t(`dates.${order}`)}
            chosen={order === dateOrder}
            onPress={() => setDateOrder(order)}
          />
        ))}
      </Card>
      <Button variant="plain" label={t('stepBack')} onPress={flow.back} />
    </StepPage>
  );
}
