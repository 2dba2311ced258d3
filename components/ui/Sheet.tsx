import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import { themedStyles } from '@/theme/themedStyles';
import { useIsWide } from '@/theme/useIsWide';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet on phones, a dialog on wide screens. */
export function Sheet({ visible, title, onClose, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <Overlay
      visible={visible}
      label={title}
      placement={isWide ? 'center' : 'bottom'}
      onClose={onClose}
    >
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="title" color="brand" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon={CloseLine}
          label={t('close')}
          variant="tinted"
          tone="neutral"
          onPress={onClose}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Overlay>
  );
}

const useStyles = themedStyles(({ space }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.xs },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
}));
