import { isUpcoming } from '@turnlark/rules/line/order';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { themedStyles } from '@/theme/themedStyles';
import { useSelectable, type ListName } from './useFilteredLists';
import { useMultiSelect } from './useMultiSelect';

export function SelectionCount({ list }: { list: ListName }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('lineTools', { keyPrefix: 'select' });
  const { checkedIds, check, uncheck } = useMultiSelect();
  const { shown, checked } = useSelectable(list);
  // Clearing tonight's line must not take next week's bookings with it.
  const present = shown.filter((entry) => !isUpcoming(entry));
  const allIds = (present.length > 0 ? present : shown).map(({ id }) => id);
  const hasAll = checked.length > 0 && allIds.every((id) => checkedIds.has(id));
  const checkedInView = shown.filter(({ id }) => checkedIds.has(id)).length;

  function wordNote(): string | null {
    if (checkedInView < checked.length)
      return t('hidden', { count: checked.length - checkedInView });
    return hasAll && checkedInView < shown.length ? t('notUpcoming') : null;
  }

  function toggleAll(): void {
    void selectionAsync();
    if (hasAll) uncheck([...checkedIds]);
    else check(allIds);
  }

  const note = wordNote();
  return (
    <>
      <View aria-live="polite" style={styles.words}>
        <AppText variant="heading">{t('count', { count: checked.length })}</AppText>
        {note !== null && (
          <AppText variant="meta" color="textMuted" numberOfLines={1}>
            {note}
          </AppText>
        )}
      </View>
      <Button
        label={t(hasAll ? 'none' : 'all')}
        variant="plain"
        disabled={!hasAll && allIds.length === 0}
        onPress={toggleAll}
        style={styles.all}
      />
    </>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  words: { flex: 1 },
  all: { minHeight: size.target, paddingHorizontal: space.sm },
}));
