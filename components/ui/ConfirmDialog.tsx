import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: Tone;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  tone = 'brand',
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const { t } = useTranslation();
  return (
    <Overlay
      visible={visible}
      label={title}
      placement="center"
      onClose={onCancel}
      style={[styles.dialog, { borderColor: tones[tone].ink }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" aria-level={2} variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
        <View style={styles.buttons}>
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="tinted"
            tone="neutral"
            onPress={onCancel}
            style={styles.button}
          />
          <Button label={confirmLabel} tone={tone} onPress={onConfirm} style={styles.button} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles(({ space }) => ({
  dialog: { borderWidth: 2 },
  content: { gap: space.sm, padding: space.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.lg },
  button: { flexGrow: 1, maxWidth: '100%' },
}));
