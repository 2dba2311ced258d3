import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Preview } from '@/features/settings/Preview';
import { themedStyles } from '@/theme/themedStyles';
import { SegmentNote } from './SegmentNote';
import type { TemplateProps } from './templateDraft';
import { useSampleText } from './useSampleText';

export function TextPreview({ control, kind }: TemplateProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('texts');
  const sampleText = useSampleText();
  const [body, trigger] = useWatch({ control, name: ['body', 'trigger'] });
  const text = sampleText(kind, body, kind === 'close' ? Number(trigger) : undefined);
  return (
    <Preview>
      {text === '' ? (
        <AppText color="textMuted">{t('editor.empty')}</AppText>
      ) : (
        <>
          <View style={styles.bubble}>
            <AppText>{text}</AppText>
          </View>
          <SegmentNote text={text} />
        </>
      )}
    </Preview>
  );
}

const useStyles = themedStyles(({ radius, space, tones }) => ({
  bubble: {
    maxWidth: '90%',
    alignSelf: 'flex-start',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.band,
    borderBottomLeftRadius: space.xs,
    backgroundColor: tones.neutral.tint,
  },
}));
