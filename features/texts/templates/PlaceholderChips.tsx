import { PLACEHOLDERS_BY_KIND, type Placeholder } from '@turnlark/rules/texts/templates';
import type { TemplateKind } from '@turnlark/rules/types/message';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/theme/themedStyles';

interface Props {
  kind: TemplateKind;
  onPick: (placeholder: Placeholder) => void;
}

export function PlaceholderChips({ kind, onPick }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('texts');
  return (
    <View role="toolbar" aria-label={t('editor.placeholders')} style={styles.row}>
      {PLACEHOLDERS_BY_KIND[kind].map((placeholder) => {
        const label = t(`placeholders.${placeholder}`);
        return (
          <Touchable
            key={placeholder}
            aria-label={t('editor.insert', { label })}
            onPress={() => onPick(placeholder)}
            style={styles.target}
          >
            <View style={styles.chip}>
              <Icon icon={AddLine} size={16} tone="brand" />
              <AppText variant="label" tone="brand">
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ radius, size, space, tones }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.chip },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: radius.chip,
    backgroundColor: tones.brand.tint,
  },
}));
