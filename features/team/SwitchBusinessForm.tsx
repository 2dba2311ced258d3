import { switchBusinessSchema } from '@turnlark/rules/schemas/team';
import type { Membership } from '@turnlark/rules/types/team';
import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Store2Line from 'react-native-remix-icon/src/icons/Store2Line';
import { FormPassword } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { SubmitContext } from '@/components/form/SubmitContext';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/services/ServicesContext';
import { themedStyles } from '@/theme/themedStyles';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { useEnterBusiness } from './useEnterBusiness';

export function SwitchBusinessForm({ others }: { others: Membership[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['team', 'manage']);
  const { api } = useServices();
  const enterBusiness = useEnterBusiness();
  const form = useSchemaForm(switchBusinessSchema, { memberId: others[0]?.memberId, password: '' });
  const { control } = form;
  const chosen = useController({ control, name: 'memberId' }).field;
  const { isSubmitting } = useFormState({ control });
  const submit = submitWith(form, (input) =>
    enterBusiness(() => api.call('switchBusiness', { input })),
  );

  return (
    <SubmitContext value={submit}>
      <View role="radiogroup" aria-label={t('switch.choice')} style={styles.choices}>
        {others.map(({ memberId, businessName, role }) => (
          <ChoiceCard
            key={memberId}
            icon={Store2Line}
            label={businessName}
            detail={t(`manage:roles.${role}`)}
            chosen={memberId === chosen.value}
            onPress={() => chosen.onChange(memberId)}
          />
        ))}
      </View>
      <FormPassword
        control={control}
        name="password"
        label={t('switch.password')}
        help={t('switch.passwordHelp')}
        autoComplete="current-password"
        enterKeyHint="go"
      />
      <FormError control={control} />
      <Button label={t('switch.submit')} busy={isSubmitting} onPress={submit} />
    </SubmitContext>
  );
}

const useStyles = themedStyles(({ space }) => ({ choices: { gap: space.sm } }));
