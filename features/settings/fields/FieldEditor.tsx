import { FIELD_TYPES, type FieldDraft, type FieldType } from '@turnlark/rules/types/location';
import { use, type ReactElement } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DeleteBinLine from 'react-native-remix-icon/src/icons/DeleteBinLine';
import { SubmitContext } from '@/components/form/SubmitContext';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import type { ItemErrors } from '../useList';

interface Props {
  field: FieldDraft;
  savedType?: FieldType;
  errors?: ItemErrors<FieldDraft>;
  /** Is given the first input that has an error. */
  faultRef?: RefCallBack;
  onChange: (changes: Partial<FieldDraft>) => void;
  onDelete: () => void;
}

export function FieldEditor({
  field,
  savedType,
  errors,
  faultRef,
  onChange,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'fields' });
  const submit = use(SubmitContext);
  return (
    <>
      <TextField
        ref={errors?.label ? faultRef : undefined}
        label={t('label')}
        value={field.label}
        error={errors?.label}
        autoFocus={field.label === ''}
        autoComplete="off"
        blurOnSubmit={false}
        onChangeText={(label) => onChange({ label })}
        onSubmitEditing={submit}
      />
      <Field
        label={t('type')}
        help={savedType && savedType !== field.type ? t('retyped') : undefined}
      >
        <ChipRow
          kind="radio"
          label={t('type')}
          options={FIELD_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
          value={field.type}
          onChange={(type) => onChange({ type })}
        />
      </Field>
      {(field.type === 'select' || errors?.options !== undefined) && (
        <TextField
          ref={errors?.label ? undefined : faultRef}
          multiline
          label={t('options')}
          help={t('optionsHelp')}
          value={field.options.join('\n')}
          error={errors?.options}
          onChangeText={(lines) => onChange({ options: lines.split('\n') })}
          style={styles.options}
        />
      )}
      <SwitchRow
        label={t('required')}
        help={t(field.type === 'checkbox' ? 'mustTick' : 'mustAnswer')}
        value={field.required}
        onChange={(required) => onChange({ required })}
      />
      <Button
        icon={DeleteBinLine}
        label={t('delete')}
        variant="tinted"
        tone="danger"
        onPress={onDelete}
        style={styles.delete}
      />
    </>
  );
}

const styles = StyleSheet.create({
  options: { minHeight: 136 },
  delete: { alignSelf: 'flex-start' },
});
