import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import UserAddLine from 'react-native-remix-icon/src/icons/UserAddLine';
import { Button } from '@/components/ui/Button';
import { themedStyles } from '@/theme/themedStyles';

export function AddGuestButton({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('waitlist');
  return <Button label={t('add')} icon={UserAddLine} onPress={onPress} style={styles.button} />;
}

const useStyles = themedStyles(({ radius, shadow, space }) => ({
  // Centred, so that it never covers the rows' own buttons on the right.
  button: {
    position: 'absolute',
    bottom: space.lg,
    alignSelf: 'center',
    paddingHorizontal: space.xl,
    borderRadius: radius.pill,
    boxShadow: shadow.floating,
  },
}));
