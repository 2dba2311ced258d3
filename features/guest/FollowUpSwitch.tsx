import { whyNotText } from '@turnlark/rules/line/moves';
import type { Entry } from '@turnlark/rules/types/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { announceFailure } from '@/features/sync/announceFailure';
import { useLineActions } from '@/features/sync/useLineActions';
import { themedStyles } from '@/theme/themedStyles';

/** Spares one guest the follow-up, as after a visit that went badly. */
export function FollowUpSwitch({ entry }: { entry: Entry }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('guest', { keyPrefix: 'followUp' });
  const { followupDelayMin } = useCurrentLocation();
  const actions = useLineActions();
  if (followupDelayMin === null || whyNotText(entry)) return null;
  return (
    <View style={styles.row}>
      <SwitchRow
        label={t('label')}
        help={t(entry.followUpOff ? 'off' : 'on')}
        value={!entry.followUpOff}
        onChange={(isOn) => void actions.edit(entry, { followUpOff: !isOn }).catch(announceFailure)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  row: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.divider },
}));
