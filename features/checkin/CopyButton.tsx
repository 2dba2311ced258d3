import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import FileCopyLine from 'react-native-remix-icon/src/icons/FileCopyLine';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { themedStyles } from '@/theme/themedStyles';

const COPIED_MS = 3_000;

interface Props extends Pick<ViewProps, 'style'> {
  label: string;
  text: string;
}

export function CopyButton({ label, text, style }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('checkin');
  // Said in place, because a toast would be hidden behind a sheet.
  const [outcome, setOutcome] = useState<'copied' | 'failed' | null>(null);
  const copied = outcome === 'copied';
  const failed = outcome === 'failed';

  useEffect(() => {
    if (!copied) return;
    const timer = setTimeout(() => setOutcome(null), COPIED_MS);
    return () => clearTimeout(timer);
  }, [copied]);

  async function copy(): Promise<void> {
    setOutcome((await setStringAsync(text)) ? 'copied' : 'failed');
  }

  return (
    <View aria-live="polite" style={[style, failed && styles.withNotice]}>
      <Button
        icon={copied ? CheckLine : FileCopyLine}
        label={copied ? t('copied') : label}
        tone={copied ? 'success' : 'brand'}
        variant="tinted"
        onPress={() => void copy()}
      />
      {failed && <Notice message={t('copyFailed')} />}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  withNotice: { width: '100%', gap: space.sm },
}));
