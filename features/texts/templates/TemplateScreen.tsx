import { TEMPLATE_KINDS } from '@turnlark/rules/types/message';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsForm } from '@/features/settings/SettingsForm';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { templateDraftOf, templateDraftSchema, toTemplateEdit } from './templateDraft';
import { TextPreview } from './TextPreview';
import { TriggerCard } from './TriggerCard';
import { isAutomatic } from './triggers';
import { WordingCard } from './WordingCard';

export function TemplateScreen(): ReactElement {
  const { t } = useTranslation('texts');
  const params = useLocalSearchParams<{ kind: string }>();
  const kind = TEMPLATE_KINDS.find((known) => known === params.kind);
  if (!kind) return <NotFoundScreen />;
  return (
    <SettingsForm
      key={kind}
      title={t(`kinds.${kind}.title`)}
      draftOf={(location) => templateDraftOf(kind, location)}
      schema={templateDraftSchema}
      toEdit={toTemplateEdit}
    >
      {({ control }) => (
        <>
          {isAutomatic(kind) && <TriggerCard control={control} kind={kind} />}
          <WordingCard control={control} kind={kind} />
          <TextPreview control={control} kind={kind} />
        </>
      )}
    </SettingsForm>
  );
}
