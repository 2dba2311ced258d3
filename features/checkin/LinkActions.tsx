import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ExternalLinkLine from 'react-native-remix-icon/src/icons/ExternalLinkLine';
import ShareLine from 'react-native-remix-icon/src/icons/ShareLine';
import { Button } from '@/components/ui/Button';
import { themedStyles } from '@/theme/themedStyles';
import { CopyButton } from './CopyButton';
import { canShare, openLink, share } from './handOff';

interface Props {
  url: string;
  shareText: string;
}

export function LinkActions({ url, shareText }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('checkin');
  return (
    <View style={styles.row}>
      <CopyButton label={t('copy')} text={url} style={[styles.button, canShare && styles.ownRow]} />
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
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
  ownRow: { width: '100%' },
}));
