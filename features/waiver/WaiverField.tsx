import { LIMITS } from '@turnlark/rules/limits';
import type { Location } from '@turnlark/rules/types/location';
import { waiverVersion, type Signature } from '@turnlark/rules/waiver';
import { use, useEffect, useState, type ReactElement } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SubmitContext } from '@/components/form/SubmitContext';
import { wordFieldError, type Binding } from '@/components/form/useBinding';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { themedStyles } from '@/theme/themedStyles';
import { SignaturePad } from './SignaturePad';
import { WaiverText } from './WaiverText';

const METHODS = ['draw', 'type'] as const;

/** The waiver and a way to sign it, bound to the form's `signature`, which is null until signed. */
export function WaiverField<Typed extends FieldValues, Clean>({
  control,
  location: { waiverText },
}: Pick<Binding<Typed, Clean>, 'control'> & {
  location: Pick<Location, 'waiverText'>;
}): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('fields', { keyPrefix: 'waiver' });
  const submit = use(SubmitContext);
  const [method, setMethod] = useState<(typeof METHODS)[number]>('draw');
  const { field, fieldState } = useController({ control, name: 'signature' as Path<Typed> });
  const { ref: register, value, onChange } = field;
  const signature = value as Signature | null | undefined;
  const version = waiverVersion(waiverText);
  const words = { help: t('agreement'), error: wordFieldError(fieldState.error) };
  const sign = (mark: Signature | null): void =>
    onChange(mark && { ...mark, waiverVersion: version });

  // A signature stands only under the words that were on show.
  useEffect(() => {
    if (signature && signature.waiverVersion !== version) onChange(null);
  }, [onChange, signature, version]);

  if (!waiverText) return null;
  return (
    <View style={styles.waiver}>
      <WaiverText text={waiverText} />
      <View style={styles.tools}>
        <ChipRow
          kind="radio"
          label={t('method')}
          options={METHODS.map((option) => ({ value: option, label: t(option) }))}
          value={method}
          onChange={(chosen) => {
            if (signature && chosen !== method) sign(null);
            setMethod(chosen);
          }}
        />
        <Button
          label={t('clear')}
          variant="plain"
          disabled={!signature}
          onPress={() => sign(null)}
          style={styles.clear}
        />
      </View>
      {method === 'draw' ? (
        // Focusable, so that a refused save brings it into view.
        <View ref={register} tabIndex={-1}>
          <Field label={t('signature')} {...words}>
            <SignaturePad
              strokes={signature && 'strokes' in signature ? signature.strokes : []}
              isInvalid={fieldState.invalid}
              onChange={(strokes) => sign({ strokes })}
            />
          </Field>
        </View>
      ) : (
        <TextField
          ref={register}
          label={t('typedName')}
          value={signature && 'typedName' in signature ? signature.typedName : ''}
          onChangeText={(typedName) => sign(typedName.trim() ? { typedName } : null)}
          onSubmitEditing={() => submit?.()}
          maxLength={LIMITS.nameLength}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          {...words}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  waiver: { gap: space.sm },
  tools: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  clear: { minHeight: size.target, paddingHorizontal: space.sm },
}));
