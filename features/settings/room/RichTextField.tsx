import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Bold from 'react-native-remix-icon/src/icons/Bold';
import Heading from 'react-native-remix-icon/src/icons/Heading';
import Italic from 'react-native-remix-icon/src/icons/Italic';
import Link from 'react-native-remix-icon/src/icons/Link';
import ListUnordered from 'react-native-remix-icon/src/icons/ListUnordered';
import type { FieldValues } from 'react-hook-form';
import type { Binding } from '@/components/form/useBinding';
import { useCursorBinding } from '@/components/form/useCursorBinding';
import type { FieldProps } from '@/components/ui/Field';
import type { Glyph } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { themedStyles } from '@/theme/themedStyles';
import { FORMATS, type FormatName } from './formats';

const TOOLS: [FormatName, Glyph][] = [
  ['bold', Bold],
  ['italic', Italic],
  ['heading', Heading],
  ['list', ListUnordered],
  ['link', Link],
];

export function RichTextField<Typed extends FieldValues, Clean>({
  control,
  name,
  ...words
}: Binding<Typed, Clean> & FieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('settings', { keyPrefix: 'room' });
  const [input, edit] = useCursorBinding({ control, name });
  return (
    <>
      <View role="toolbar" aria-label={t('toolbar')} style={styles.toolbar}>
        {TOOLS.map(([tool, icon]) => (
          <IconButton
            key={tool}
            icon={icon}
            label={t(`tools.${tool}`)}
            variant="tinted"
            onPress={() => edit((editing) => FORMATS[tool](editing, t(`samples.${tool}`)))}
            style={styles.tool}
          />
        ))}
      </View>
      <TextField {...input} style={styles.input} {...words} />
    </>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tool: { borderRadius: radius.control },
  input: { minHeight: 176 },
}));
