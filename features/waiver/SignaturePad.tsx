import type { Stroke } from '@turnlark/rules/signatureShape';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '@/components/ui/AppText';
import { useFieldStyles } from '@/components/ui/Field';
import { themedStyles } from '@/theme/themedStyles';
import { Ink } from './Ink';
import { Pen } from './Pen';

interface Props {
  strokes: Stroke[];
  isInvalid: boolean;
  onChange: (strokes: Stroke[]) => void;
}

export function SignaturePad({ strokes, isInvalid, onChange }: Props): ReactElement {
  const styles = useStyles();
  const field = useFieldStyles();
  const { t } = useTranslation('fields', { keyPrefix: 'waiver' });
  const [pen] = useState(() => new Pen());
  const [unfinished, setUnfinished] = useState<Stroke>();
  const shown = unfinished ? [...strokes, unfinished] : strokes;

  // It takes the touch at once, so the page around it never starts to scroll.
  const drawing = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => setUnfinished(pen.moveTo(touch)))
    .onUpdate((touch) => setUnfinished(pen.moveTo(touch)))
    .onFinalize(() => {
      const stroke = pen.lift();
      setUnfinished(undefined);
      // A tap can dot an i, but a stray one on a blank pad signs nothing.
      if (stroke.length > (strokes.length > 0 ? 0 : 1)) onChange([...strokes, stroke]);
    });

  return (
    <GestureDetector gesture={drawing} touchAction="none">
      <View
        accessible
        role="img"
        aria-label={t('pad')}
        onLayout={({ nativeEvent }) => pen.fit(nativeEvent.layout)}
        style={[field.box, styles.pad, isInvalid && field.invalid]}
      >
        <View style={styles.line}>
          {shown.length === 0 && (
            <AppText variant="small" color="textMuted">
              {t('signHere')}
            </AppText>
          )}
        </View>
        <View style={styles.ink}>
          <Ink strokes={shown} fit="slice" />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  pad: { height: 170, overflow: 'hidden' },
  line: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: 40,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    pointerEvents: 'none',
  },
  ink: { flex: 1, pointerEvents: 'none' },
}));
