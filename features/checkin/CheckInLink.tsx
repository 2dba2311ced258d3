import { scanUrl } from '@turnlark/rules/joinLinks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '@/components/ui/AppText';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import { LinkActions } from './LinkActions';

/** The current location's join link: as a QR code, as text, and to pass on. */
export function CheckInLink({ codeSize }: { codeSize: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('checkin');
  const { name, joinUrl } = useCurrentLocation();
  return (
    <>
      <AppText variant="small" color="textMuted">
        {t('lead')}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t('code', { name })}
        style={[styles.code, { padding: Math.round(codeSize / 8) }]}
      >
        <QRCode
          value={scanUrl(joinUrl)}
          size={codeSize}
          color={colors.codeInk}
          backgroundColor={colors.codePaper}
        />
      </View>
      <AppText selectable centered variant="small" color="textSecondary">
        {joinUrl}
      </AppText>
      <LinkActions url={joinUrl} shareText={t('shareText', { name, url: joinUrl })} />
    </>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  code: {
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.codePaper,
  },
}));
