import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import type { Binding } from './useBinding';
import { useUnloadWarning } from './useUnloadWarning';

/** Asks before a form with unsaved changes is left. Leaving as the end of a save asks nothing. */
export function UnsavedGuard<Typed extends FieldValues, Clean>({
  control,
}: Pick<Binding<Typed, Clean>, 'control'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);
  const unsaved = isDirty && !isSubmitting && !isSubmitSuccessful;

  usePreventRemove(unsaved, ({ data }) => setHeldExit(data.action));
  useUnloadWarning(unsaved);

  // A save that is instant can try to leave before the guard has rendered and stood down.
  useEffect(() => {
    if (heldExit && isSubmitSuccessful) navigation.dispatch(heldExit);
  }, [heldExit, isSubmitSuccessful, navigation]);

  function discard(): void {
    setHeldExit(null);
    if (heldExit) navigation.dispatch(heldExit);
  }

  return (
    <ConfirmDialog
      visible={unsaved && heldExit !== null}
      tone="danger"
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keep')}
      onConfirm={discard}
      onCancel={() => setHeldExit(null)}
    />
  );
}
