import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EyeLine from 'react-native-remix-icon/src/icons/EyeLine';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { themedStyles } from '@/theme/themedStyles';

/** Frames a draft as guests will see it, so that it isn't taken for more settings. */
export function Preview({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  return (
    <View role="region" aria-label={t('preview')} style={styles.frame}>
      <View style={styles.heading}>
        <Icon icon={EyeLine} color="brand" />
        <SectionHeading>{t('preview')}</SectionHeading>
      </View>
      <Card>{children}</Card>
    </View>
  );
}

const useStyles = themedStyles(({ radius, space, tones }) => ({
  frame: { padding: space.sm, borderRadius: radius.sheet, backgroundColor: tones.brand.tint },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingBottom: space.md,
  },
}));
