import type { Entry } from '@turnlark/rules/types/entry';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Draggable from 'react-native-remix-icon/src/icons/Draggable';
import { Icon } from '@/components/ui/Icon';
import { RankCircle } from '@/features/guest/RankCircle';
import { CIRCLE_SIZE, GRIP_WIDTH, HANDLE_WIDTH } from './useRowMetrics';

interface Props {
  entry: Entry;
  position: number | null;
  hasGrip: boolean;
}

export function RowRank({ entry, position, hasGrip }: Props): ReactElement {
  return (
    <View style={styles.rank}>
      <View style={styles.grip}>
        {hasGrip && <Icon icon={Draggable} size={GRIP_WIDTH} color="textMuted" />}
      </View>
      <RankCircle entry={entry} position={position} size={CIRCLE_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  rank: { width: HANDLE_WIDTH, flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  grip: { width: GRIP_WIDTH },
});
