import type { Texting } from '@turnlark/rules/types/gateway';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Message2Line from 'react-native-remix-icon/src/icons/Message2Line';
import ReplyLine from 'react-native-remix-icon/src/icons/ReplyLine';
import WhatsappLine from 'react-native-remix-icon/src/icons/WhatsappLine';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { themedStyles } from '@/theme/themedStyles';

/** Many places never want WhatsApp, so its absence is no warning. */
const PARTS = [
  { part: 'sms', icon: Message2Line, missingTone: 'warning' },
  { part: 'whatsapp', icon: WhatsappLine, missingTone: 'neutral' },
  { part: 'replies', icon: ReplyLine, missingTone: 'warning' },
] as const;

export function ConnectionStatus({ texting }: { texting: Texting }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('texts', { keyPrefix: 'connection' });
  const { sms, whatsapp } = texting.connected;
  const works = { sms, whatsapp, replies: texting.takesReplies && (sms || whatsapp) };
  return (
    <>
      {PARTS.map(({ part, icon, missingTone }) => {
        const state = works[part] ? 'on' : 'off';
        const tone = works[part] ? 'success' : missingTone;
        return (
          <View key={part} style={styles.row}>
            <IconTile icon={icon} tone={tone} />
            <View style={styles.words}>
              <View style={styles.heading}>
                <AppText variant="label">{t(`${part}.label`)}</AppText>
                <Badge label={t(state)} tone={tone} />
              </View>
              <AppText variant="caption" color="textMuted">
                {t(`${part}.${state}`)}
              </AppText>
            </View>
          </View>
        );
      })}
      {Object.values(works).includes(false) && (
        <AppText variant="small" color="textSecondary">
          {t('ask')}
        </AppText>
      )}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
}));
