import { defaultTemplate } from '@turnlark/rules/texts/templates';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ArrowGoBackLine from 'react-native-remix-icon/src/icons/ArrowGoBackLine';
import { useCursorBinding } from '@/components/form/useCursorBinding';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { insertPlaceholder } from './insertPlaceholder';
import { PlaceholderChips } from './PlaceholderChips';
import { plainPunctuation } from './plainPunctuation';
import type { TemplateProps } from './templateDraft';

export function WordingCard({ control, kind }: TemplateProps): ReactElement {
  const { t } = useTranslation('texts', { keyPrefix: 'editor' });
  const [input, edit] = useCursorBinding({ control, name: 'body' });
  const body = useWatch({ control, name: 'body' });
  const [beforeReset, setBeforeReset] = useState('');
  const defaultBody = defaultTemplate(kind, useCurrentLocation());
  const isDefault = body === defaultBody;
  const plain = plainPunctuation(body);

  function rewrite(text: string): void {
    edit(() => ({ text, start: text.length, end: text.length }));
  }

  function toggleReset(): void {
    rewrite(isDefault ? beforeReset : defaultBody);
    setBeforeReset(isDefault ? '' : body);
  }

  return (
    <Card>
      <TextField {...input} label={t('message')} style={styles.input} />
      <PlaceholderChips
        kind={kind}
        onPick={(placeholder) => edit((editing) => insertPlaceholder(editing, placeholder))}
      />
      {plain !== body && (
        <Button variant="tinted" tone="warning" label={t('plain')} onPress={() => rewrite(plain)} />
      )}
      {(!isDefault || beforeReset !== '') && (
        <Button
          variant="plain"
          icon={ArrowGoBackLine}
          label={t(isDefault ? 'undoReset' : 'reset')}
          onPress={toggleReset}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 136 } });
