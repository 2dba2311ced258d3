import type { MemberAccess } from '@turnlark/rules/team';
import { ROLES } from '@turnlark/rules/types/account';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wordFieldError } from '@/components/form/useBinding';
import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { CheckboxAnswer } from '@/features/fields/CheckboxAnswer';
import { useLocations } from '@/features/session/useLocations';
import { themedStyles } from '@/theme/themedStyles';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { ROLE_ICONS } from './roleIcons';

const LEAST_FIRST = [...ROLES].reverse();

/** The role and locations of the surrounding `FormProvider`'s form. */
export function AccessFields(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['team', 'manage']);
  const { data: locations = [] } = useLocations();
  const role = useController<MemberAccess, 'role'>({ name: 'role' }).field;
  const { field: ids, fieldState } = useController<MemberAccess, 'locationIds'>({
    name: 'locationIds',
  });

  function tick(id: string, isTicked: boolean): void {
    ids.onChange(isTicked ? [...ids.value, id] : ids.value.filter((other) => other !== id));
  }

  return (
    <>
      <Field label={t('role')}>
        <View role="radiogroup" aria-label={t('role')} style={styles.roles}>
          {LEAST_FIRST.map((option) => (
            <ChoiceCard
              key={option}
              icon={ROLE_ICONS[option]}
              label={t(`manage:roles.${option}`)}
              detail={t(`duties.${option}`)}
              chosen={option === role.value}
              onPress={() => role.onChange(option)}
            />
          ))}
        </View>
      </Field>
      {role.value === 'owner' ? (
        <Field label={t('locations')}>
          <AppText variant="small" color="textMuted">
            {t('ownerLocations')}
          </AppText>
        </Field>
      ) : (
        <Field label={t('locations')} error={wordFieldError(fieldState.error)}>
          <View role="group" aria-label={t('locations')}>
            {locations.map(({ id, name }) => (
              <CheckboxAnswer
                key={id}
                label={name}
                value={ids.value.includes(id)}
                onChange={(isTicked) => tick(id, isTicked)}
              />
            ))}
          </View>
        </Field>
      )}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({ roles: { gap: space.sm } }));
