import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import ExternalLinkLine from 'react-native-remix-icon/src/icons/ExternalLinkLine';
import FileCopyLine from 'react-native-remix-icon/src/icons/FileCopyLine';
import ShareLine from 'react-native-remix-icon/src/icons/ShareLine';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { themedStyles } from '@/theme/themedStyles';
import { canShare, openLink, share } from './handOff';

const COPIED_MS = 3_000;

interface Props {
  url: string;
  shareText: string;
}

export function LinkActions({ url, shareText }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('checkin');
  // Said in place, because a toast would be hidden behind the sheet.
  const [outcome, setOutcome] = useState<'copied' | 'failed' | null>(null);
  const copied = outcome === 'copied';

  useEffect(() => {
    if (!copied) return;
    const timer = setTimeout(() => setOutcome(null), COPIED_MS);
    return () => clearTimeout(timer);
  }, [copied]);

  async function copy(): Promise<void> {
    setOutcome((await setStringAsync(url)) ? 'copied' : 'failed');
  }

  return (
    <>
      <View aria-live="polite" style={styles.row}>
        <Button
          icon={copied ? CheckLine : FileCopyLine}
          label={t(copied ? 'copied' : 'copy')}
          tone={copied ? 'success' : 'brand'}
          variant="tinted"
          onPress={() => void copy()}
          style={[styles.button, canShare && styles.ownRow]}
        />
        {canShare && (
          <Button
            icon={ShareLine}
            label={t('share')}
            variant="tinted"
            onPress={() => void share(shareText)}
            style={styles.button}
          />
        )}
        <Button
          icon={ExternalLinkLine}
          label={t('open')}
          variant="tinted"
          onPress={() => openLink(url)}
          style={styles.button}
        />
      </View>
      {outcome === 'failed' && <Notice message={t('copyFailed')} />}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
  ownRow: { width: '100%' },
}));
