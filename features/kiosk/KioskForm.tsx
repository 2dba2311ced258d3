import type { KioskView } from '@turnlark/rules/routes/kiosk';
import { selfJoinSchema, type SelfJoin } from '@turnlark/rules/schemas/entry';
import { useEffect, useRef, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { FormError } from '@/components/form/FormError';
import { SubmitContext } from '@/components/form/SubmitContext';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { AnswersError } from '@/features/fields/AnswersError';
import { CustomFields } from '@/features/fields/CustomFields';
import { WaiverField } from '@/features/waiver/WaiverField';
import { themedStyles } from '@/theme/themedStyles';
import { useIsWide } from '@/theme/useIsWide';
import { ContactFields } from './ContactFields';
import { IdleWarning, type IdleTimer } from './IdleWarning';
import { blankDraft } from './kioskDraft';
import { Unavailable, type Obstacle } from './Unavailable';

interface Props {
  view: KioskView;
  obstacle: Obstacle | null;
  onJoin: (input: SelfJoin) => Promise<void>;
  onClear: () => void;
}

export function KioskForm({ view, obstacle, onJoin, onClear }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['kiosk', 'fields']);
  const { location } = view;
  const form = useSchemaForm(selfJoinSchema, blankDraft(location), location);
  const { control, subscribe } = form;
  const { isDirty, isSubmitted, isSubmitting, errors } = useFormState({ control });
  const isInUse = isDirty || isSubmitted;
  const submit = submitWith(form, onJoin);
  const hasWaiver = location.waiverText !== '';
  const hasTwoColumns = useIsWide() && hasWaiver;

  const idle = useRef<IdleTimer>(null);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => idle.current?.restart() }),
    [subscribe],
  );
  function noticeTouch(): boolean {
    idle.current?.restart();
    return false;
  }

  // A guest who has begun keeps what they typed, since the obstacle may pass.
  if (obstacle && !isInUse) return <Unavailable reason={obstacle} view={view} />;
  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={noticeTouch}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content, hasTwoColumns && styles.broad]}
      >
        <View>
          <AppText role="heading" aria-level={2} variant="display" color="brand">
            {t('form.title')}
          </AppText>
          <AppText color="textSecondary">{t('form.lead')}</AppText>
        </View>
        <SubmitContext value={submit}>
          <View style={[styles.cards, hasTwoColumns && styles.sideBySide]}>
            <Card style={hasTwoColumns && styles.fill}>
              <ContactFields form={form} location={location} />
              <CustomFields control={control} location={location} />
            </Card>
            {hasWaiver && (
              <Card title={t('fields:waiver.title')} style={hasTwoColumns && styles.fill}>
                <WaiverField control={control} location={location} />
              </Card>
            )}
          </View>
        </SubmitContext>
      </ScrollView>
      <View style={styles.bar}>
        <View style={[styles.column, styles.footer]}>
          {obstacle && !errors.root && (
            <Notice
              tone="warning"
              message={obstacle === 'offline' ? t('offline') : t(`closed.${obstacle}`)}
            />
          )}
          <FormError control={control} />
          <AnswersError control={control} location={location} />
          <AppText variant="caption" color="textMuted">
            {t('form.consent', { business: location.name })}
          </AppText>
          <View style={styles.buttons}>
            <Button
              label={t('form.clear')}
              variant="tinted"
              tone="neutral"
              disabled={!isInUse || isSubmitting}
              onPress={onClear}
            />
            <Button
              label={t('form.submit')}
              busy={isSubmitting}
              onPress={submit}
              style={styles.join}
            />
          </View>
        </View>
      </View>
      {isInUse && !isSubmitting && <IdleWarning ref={idle} onAbandoned={onClear} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.readable, alignSelf: 'center', padding: space.lg },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
  broad: { maxWidth: 1080, paddingHorizontal: space.xl },
  cards: { gap: space.lg },
  sideBySide: { flexDirection: 'row' },
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  footer: { gap: space.sm, paddingVertical: space.md },
  buttons: { flexDirection: 'row', gap: space.sm },
  join: { flex: 1, minHeight: 56 },
}));
