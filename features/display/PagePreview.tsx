import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import WifiOffLine from 'react-native-remix-icon/src/icons/WifiOffLine';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { themedStyles } from '@/theme/themedStyles';
import { PageFrame } from './PageFrame';
import type { PageFrameProps } from './types';

interface Props extends PageFrameProps {
  /** What the page is usually seen on. */
  device?: 'phone' | 'monitor';
}

/** One of the server's public pages, as its readers get it. */
export function PagePreview({ device = 'phone', ...page }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('display');
  const isOnline = useIsOnline();
  if (!isOnline) return <Notice tone="neutral" icon={WifiOffLine} message={t('preview.offline')} />;
  return (
    <View style={[styles.bezel, styles[device]]}>
      {/* A frame that changed its address would add a step to the browser's Back. */}
      <PageFrame key={page.url} {...page} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  bezel: {
    width: '100%',
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 4,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  monitor: { aspectRatio: 16 / 9, borderRadius: radius.control },
  phone: { maxWidth: 360, height: 560, borderRadius: radius.sheet },
}));
