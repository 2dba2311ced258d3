import type { NewApiKey } from '@turnlark/rules/types/apiKeys';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { CopyButton } from '@/features/checkin/CopyButton';
import { Snippet } from '@/features/display/Snippet';
import { ButtonRow } from '@/components/ui/ButtonRow';

export function NewSecret({ made, onDone }: { made: NewApiKey; onDone: () => void }): ReactElement {
  const { t } = useTranslation('integrations', { keyPrefix: 'secret' });
  return (
    <>
      <Notice tone="warning" message={t('warning', { name: made.name })} />
      <Snippet>{made.key}</Snippet>
      <ButtonRow>
        <CopyButton label={t('copy')} text={made.key} />
        <Button label={t('done')} variant="outline" onPress={onDone} />
      </ButtonRow>
    </>
  );
}
