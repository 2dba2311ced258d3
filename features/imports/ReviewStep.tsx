import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import UserAddLine from 'react-native-remix-icon/src/icons/UserAddLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { OnlineButton } from '@/features/settings/OnlineButton';
import { PreviewRows } from './PreviewRows';
import { StepHeading } from './StepHeading';
import { StepPage } from './StepPage';
import { Tally } from './Tally';
import type { StepProps } from './useImport';

export function ReviewStep({ flow, draft }: StepProps): ReactElement {
  const { t } = useTranslation('importing');
  const [wantsTexts, setWantsTexts] = useState(false);
  const { rows, counts, room } = draft.preview;
  const count = counts.ready;
  const withPhone = rows.filter(({ skip, phone }) => !skip && phone).length;
  const ended = counts.ended + rows.filter((row) => row.ended && !row.skip).length;
  const sendTexts = wantsTexts && withPhone > 0;

  const action =
    count === 0 ? (
      <>
        <Notice tone="warning" message={t('review.nobody')} />
        <OnlineButton label={t('file.another')} busy={flow.isBusy} onPress={flow.chooseFile} />
      </>
    ) : (
      <>
        {count > room && <Notice message={t('review.noRoom', { room })} />}
        <OnlineButton
          icon={UserAddLine}
          label={t(sendTexts ? 'review.addAndText' : 'review.add', { count, withPhone })}
          busy={flow.isBusy}
          disabled={count > room}
          onPress={() => flow.add(sendTexts)}
        />
      </>
    );

  return (
    <StepPage flow={flow} action={action}>
      <StepHeading step="review" />
      <Tally draft={draft} counts={counts} />
      {(ended > 0 || withPhone > 0) && (
        <Card>
          {ended > 0 && (
            <SwitchRow
              label={t('review.ended')}
              help={t('review.endedHelp', { count: ended })}
              value={!draft.options.skipEnded}
              onChange={(include) => flow.answer({ skipEnded: !include })}
            />
          )}
          {withPhone > 0 && (
            <SwitchRow
              label={t('review.text')}
              help={t(sendTexts ? 'review.textOn' : 'review.textOff', { count: withPhone })}
              value={sendTexts}
              onChange={setWantsTexts}
            />
          )}
        </Card>
      )}
      <PreviewRows preview={draft.preview} />
      <Button variant="plain" label={t('stepBack')} onPress={flow.back} />
    </StepPage>
  );
}
