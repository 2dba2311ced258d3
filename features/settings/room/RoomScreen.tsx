import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/LoadingState';
import { Preview } from '../Preview';
import { SettingsForm, type TopicProps } from '../SettingsForm';
import { RichBlocks } from './RichBlocks';
import { RichTextField } from './RichTextField';
import { useRichText } from './useRichText';

export function RoomScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'room' });
  return (
    <SettingsForm title={t('title')} draftOf={({ waitingRoomMd }) => ({ waitingRoomMd })}>
      {({ control }) => (
        <>
          <Card>
            <RichTextField
              control={control}
              name="waitingRoomMd"
              label={t('label')}
              help={t('help')}
            />
          </Card>
          <Preview>
            <LiveContent control={control} />
          </Preview>
        </>
      )}
    </SettingsForm>
  );
}

function LiveContent({ control }: TopicProps<{ waitingRoomMd: string }>): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'room' });
  const nodes = useRichText(useWatch({ control, name: 'waitingRoomMd' }));
  if (nodes === 'loading') return <LoadingState />;
  if (nodes === 'unavailable') return <AppText color="textMuted">{t('noPreview')}</AppText>;
  if (nodes.length === 0) return <AppText color="textMuted">{t('empty')}</AppText>;
  return <RichBlocks nodes={nodes} />;
}
