import { useSegments } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { alertSeen } from '@/store/alertsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { themedStyles } from '@/theme/themedStyles';

const SHOWN_MS = 5_000;

/**
 * Nobody asked for an alert, so it keeps away from the list and from Undo: it lies on the band,
 * beside the buttons, and lets every tap through.
 */
export function AlertToast(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const alert = useAppSelector(({ alerts }) => (alerts.isHeld ? undefined : alerts.queue[0]));
  const segments: string[] = useSegments();

  useEffect(() => {
    if (!alert) return undefined;
    AccessibilityInfo.announceForAccessibility(`${alert.title}\n${alert.body}`);
    const timer = setTimeout(() => dispatch(alertSeen()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [alert, dispatch]);

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.layer}>
      <View
        role="log"
        aria-label={t('alerts')}
        style={segments.includes('(tabs)') ? styles.besideActions : styles.besideBack}
      >
        {alert && (
          <View style={styles.card}>
            <View style={styles.stripe} />
            <View style={styles.words}>
              <AppText variant="badge" tone="brand" numberOfLines={1}>
                {alert.title}
              </AppText>
              <AppText variant="caption" numberOfLines={2}>
                {alert.body}
              </AppText>
            </View>
          </View>
        )}
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow, size, space, tones }) => {
  const bandButton = size.target + space.sm;
  return {
    layer: {
      position: 'absolute',
      top: space.sm,
      left: 0,
      right: 0,
      zIndex: 1,
      pointerEvents: 'none',
    },
    besideActions: { marginLeft: space.sm, marginRight: space.lg + 2 * bandButton },
    besideBack: { marginLeft: space.lg + bandButton, marginRight: space.sm },
    card: {
      width: '100%',
      maxWidth: size.dialog,
      minHeight: 64,
      alignSelf: 'flex-end',
      flexDirection: 'row',
      borderRadius: radius.row,
      backgroundColor: colors.surface,
      boxShadow: shadow.floating,
      overflow: 'hidden',
    },
    stripe: { width: 5, backgroundColor: tones.success.ink },
    words: {
      flex: 1,
      justifyContent: 'center',
      paddingHorizontal: space.md,
      paddingVertical: space.xs,
    },
  };
});
