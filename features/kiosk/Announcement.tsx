import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { AppText } from '@/components/ui/AppText';
import type { Glyph } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';

interface Props {
  icon: Glyph;
  tone: Tone;
  title: string;
  message: string;
  /** Read out with the title. */
  details?: ReactNode;
  children?: ReactNode;
}

/** Fills the kiosk in place of its form. */
export function Announcement({
  icon,
  tone,
  title,
  message,
  details,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <ScrollColumn>
      <View style={styles.middle}>
        <View role="alert" aria-live="polite" style={styles.words}>
          <IconTile icon={icon} tone={tone} size={96} />
          <AppText role="heading" aria-level={2} variant="display" color="brand" centered>
            {title}
          </AppText>
          {details}
          <AppText color="textSecondary" centered>
            {message}
          </AppText>
        </View>
        {children}
      </View>
    </ScrollColumn>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  middle: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.lg,
  },
  words: { alignItems: 'center', gap: space.lg },
}));
