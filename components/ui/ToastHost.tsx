import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { themedStyles } from '@/theme/themedStyles';
import { size, space } from '@/theme/tokens';
import { useIsWide } from '@/theme/useIsWide';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import type { ToastContent } from './showToast';
import { useToastLift } from './toastClearance';

/** Clears the tab bar and the floating button above it, so a toast never blocks the next guest. */
const PHONE_OFFSET = size.tabBar + size.control + space.xxl;

const config: ToastConfig = {
  // The library keeps a hidden toast mounted, where its buttons would still take the focus.
  card: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const offset = useIsWide() ? size.control + space.xxl + space.sm : PHONE_OFFSET;
  return (
    <Toast
      config={config}
      type="card"
      position="bottom"
      bottomOffset={insets.bottom + offset}
      swipeable={false}
    />
  );
}

function ToastCard({ tone, message, action }: ToastContent): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const { t } = useTranslation();
  const lift = useToastLift();
  return (
    <View role="alert" style={[styles.card, { marginBottom: lift }]}>
      <View style={[styles.stripe, { backgroundColor: tones[tone].ink }]} />
      <AppText variant="small" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="plain"
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
      <IconButton
        icon={CloseLine}
        label={t('dismiss')}
        variant="plain"
        tone="neutral"
        onPress={() => Toast.hide()}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, dark, radius, shadow }) => ({
  card: {
    width: '92%',
    maxWidth: size.dialog,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.row,
    backgroundColor: dark ? colors.subtle : colors.surface,
    boxShadow: shadow.floating,
    overflow: 'hidden',
  },
  stripe: { width: 5, alignSelf: 'stretch' },
  message: { flex: 1, minWidth: 0, padding: space.md },
  action: { paddingHorizontal: space.sm },
}));
