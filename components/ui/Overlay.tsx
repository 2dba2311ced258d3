import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/theme/themedStyles';

interface Props {
  visible: boolean;
  label: string;
  placement: 'bottom' | 'center';
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A panel over a dimmed page. A tap outside, Escape and Android's back button close it. */
export function Overlay({
  visible,
  label,
  placement,
  onClose,
  style,
  children,
}: Props): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  const atBottom = placement === 'bottom';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, atBottom && styles.scrimBottom, { paddingTop: insets.top }]}
      >
        {/* Not a Pressable, which would take the dialog's first focus. */}
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            atBottom ? [styles.sheet, { paddingBottom: insets.bottom }] : styles.dialog,
            style,
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow, size }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  scrimBottom: { justifyContent: 'flex-end' },
  panel: { maxHeight: '94%', backgroundColor: colors.surface, boxShadow: shadow.floating },
  sheet: {
    width: '100%',
    maxWidth: size.readable,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: { width: '90%', maxWidth: size.dialog, borderRadius: radius.card },
}));
