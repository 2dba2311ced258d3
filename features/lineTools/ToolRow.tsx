import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import More2Fill from 'react-native-remix-icon/src/icons/More2Fill';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/theme/themedStyles';
import { LineMenu } from './LineMenu';
import { PartySizeChips } from './PartySizeChips';
import { SelectionCount } from './SelectionCount';
import type { ListName } from './useFilteredLists';
import { useLineFilter } from './useLineFilter';
import { useMultiSelect } from './useMultiSelect';

interface Props {
  list: ListName;
  /** The tabs, which give way to the count while guests are being selected. */
  children: ReactNode;
  /** The main button, when there is no room for it below the list. */
  action?: ReactNode;
}

export function ToolRow({ list, children, action }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('lineTools');
  const { isSelecting, stop } = useMultiSelect();
  const filter = useLineFilter();
  const [showsMenu, setShowsMenu] = useState(false);
  return (
    <View style={styles.tools}>
      <View style={styles.row}>
        {isSelecting ? (
          <SelectionCount list={list} />
        ) : (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        )}
        {action}
        {/* One button for both jobs, so that the keyboard's focus has somewhere to stay. */}
        <Touchable
          aria-label={t(isSelecting ? 'select.stop' : 'menu.title')}
          onPress={() => (isSelecting ? stop() : setShowsMenu(true))}
          style={styles.button}
        >
          <IconTile icon={isSelecting ? CloseLine : More2Fill} tone="neutral" size={36} />
        </Touchable>
      </View>
      {filter.isOpen && <PartySizeChips />}
      {showsMenu && <LineMenu onClose={() => setShowsMenu(false)} />}
    </View>
  );
}

const useStyles = themedStyles(({ radius, size, space }) => ({
  tools: { paddingTop: space.sm, paddingBottom: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
}));
