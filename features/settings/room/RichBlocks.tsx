import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { showToast } from '@/components/ui/showToast';
import { openLink } from '@/features/checkin/handOff';
import { themedStyles } from '@/theme/themedStyles';
import type { RichNode } from './useRichText';

/** In the system's typeface, as on the guest's page. The app's own has no italic. */
export function RichBlocks({ nodes }: { nodes: RichNode[] }): ReactElement[] {
  return nodes.map((node, index) => <Block key={index} {...node} />);
}

function Block({ token, children }: RichNode): ReactElement {
  const styles = useStyles();
  switch (token.type) {
    case 'hr':
      return <View style={styles.rule} />;
    case 'blockquote_open':
      return (
        <View style={styles.quote}>
          <RichBlocks nodes={children} />
        </View>
      );
    case 'bullet_list_open':
    case 'ordered_list_open':
      return (
        <View role="list" style={styles.list}>
          {children.map((item, index) => (
            <View key={index} role="listitem" style={styles.item}>
              <Text aria-hidden style={styles.text}>
                {token.tag === 'ol' ? `${Number(token.attrGet('start') ?? 1) + index}.` : '•'}
              </Text>
              <View style={styles.itemBody}>
                <RichBlocks nodes={item.children} />
              </View>
            </View>
          ))}
        </View>
      );
    case 'heading_open':
      return (
        <Text role="heading" aria-level={3} style={[styles.text, styles.heading]}>
          {spans(children)}
        </Text>
      );
    default:
      return <Text style={styles.text}>{spans(children)}</Text>;
  }
}

function spans(nodes: RichNode[]): ReactElement[] {
  return nodes.map((node, index) => <Span key={index} {...node} />);
}

function Span({ token, children }: RichNode): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('settings');

  function open(): void {
    openLink(String(token.attrGet('href'))).catch(() =>
      showToast({ tone: 'warning', message: t('room.cannotOpen') }),
    );
  }

  switch (token.type) {
    case 'inline':
      return spans(children);
    case 'strong_open':
      return <Text style={styles.bold}>{spans(children)}</Text>;
    case 'em_open':
      return <Text style={styles.italic}>{spans(children)}</Text>;
    case 'link_open':
      return (
        <Text role="link" onPress={open} style={styles.link}>
          {spans(children)}
        </Text>
      );
    default:
      return token.tag === 'br' ? '\n' : token.content;
  }
}

const useStyles = themedStyles(({ colors, space }) => ({
  text: { fontSize: 16, lineHeight: 24, color: colors.text },
  heading: { fontSize: 18, fontWeight: '700' },
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  link: { fontWeight: '600', color: colors.brand, textDecorationLine: 'underline' },
  list: { gap: space.xs },
  item: { flexDirection: 'row', gap: space.sm },
  itemBody: { flex: 1, gap: space.xs },
  rule: { height: 1, backgroundColor: colors.divider },
  quote: { gap: space.sm, paddingLeft: space.md, borderLeftWidth: 3, borderColor: colors.divider },
}));
