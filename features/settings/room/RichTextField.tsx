import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import Bold from 'react-native-remix-icon/src/icons/Bold';
import Heading from 'react-native-remix-icon/src/icons/Heading';
import Italic from 'react-native-remix-icon/src/icons/Italic';
import Link from 'react-native-remix-icon/src/icons/Link';
import ListUnordered from 'react-native-remix-icon/src/icons/ListUnordered';
import { useController, type FieldValues } from 'react-hook-form';
import { wordFieldError, type Binding } from '@/components/form/useBinding';
import type { FieldProps } from '@/components/ui/Field';
import type { Glyph } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { themedStyles } from '@/theme/themedStyles';
import { FORMATS, type Editing, type FormatName } from './formats';

const TOOLS: [FormatName, Glyph][] = [
  ['bold', Bold],
  ['italic', Italic],
  ['heading', Heading],
  ['list', ListUnordered],
  ['link', Link],
];

type Selection = Omit<Editing, 'text'>;

export function RichTextField<Typed extends FieldValues, Clean>({
  control,
  name,
  ...words
}: Binding<Typed, Clean> & FieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('settings', { keyPrefix: 'room' });
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, ref } = field;
  const input = useRef<TextInput>(null);
  const selected = useRef<Selection>({ start: value.length, end: value.length });
  // Set only after a toolbar press: a selection that is always controlled fights the keyboard.
  const [placed, setPlaced] = useState<Selection>();
  useImperativeHandle(ref, () => input.current);

  function format(tool: FormatName): void {
    const editing = { text: value, ...selected.current };
    const { text, ...selection } = FORMATS[tool](editing, t(`samples.${tool}`));
    input.current?.focus();
    onChange(text);
    selected.current = selection;
    setPlaced(selection);
  }

  return (
    <>
      <View role="toolbar" aria-label={t('toolbar')} style={styles.toolbar}>
        {TOOLS.map(([tool, icon]) => (
          <IconButton
            key={tool}
            icon={icon}
            label={t(`tools.${tool}`)}
            variant="tinted"
            onPress={() => format(tool)}
            style={styles.tool}
          />
        ))}
      </View>
      <TextField
        ref={input}
        multiline
        value={value}
        selection={placed}
        error={wordFieldError(fieldState.error)}
        onChangeText={(text) => {
          setPlaced(undefined);
          onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selected.current = nativeEvent.selection;
          setPlaced(undefined);
        }}
        style={styles.input}
        {...words}
      />
    </>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tool: { borderRadius: radius.control },
  input: { minHeight: 176 },
}));
