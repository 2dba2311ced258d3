import { whyNotText } from '@turnlark/rules/line/moves';
import type { Entry } from '@turnlark/rules/types/entry';
import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import ChatOffLine from 'react-native-remix-icon/src/icons/ChatOffLine';
import SendPlane2Line from 'react-native-remix-icon/src/icons/SendPlane2Line';
import { AppText } from '@/components/ui/AppText';
import { useFieldStyles } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { wordProblem } from '@/i18n/wordProblem';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import { enterSends } from './enterSends';
import { useReply } from './useReply';

interface Props {
  entry: Entry;
  /** The host has begun to write, or has sent. */
  onUse?: () => void;
}

export function ReplyBox({ entry, onUse }: Props): ReactElement {
  const styles = useStyles();
  const field = useFieldStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('guest', { keyPrefix: 'reply' });
  const noteId = useId();
  const isOnline = useIsOnline();
  const reply = useReply(entry);
  const [isFocused, setFocused] = useState(false);
  const [textHeight, setTextHeight] = useState(0);

  const obstacle = whyNotText(entry);
  if (obstacle) return <Notice tone="neutral" icon={ChatOffLine} message={wordProblem(obstacle)} />;

  function send(): void {
    onUse?.();
    reply.send();
  }

  const failure = isOnline ? reply.failure : undefined;
  const note = isOnline ? failure : t('offline');
  return (
    <View style={field.field}>
      {note !== undefined && (
        <AppText
          id={noteId}
          variant="caption"
          {...(failure ? { role: 'alert', tone: 'danger' } : { color: 'textMuted' })}
        >
          {note}
        </AppText>
      )}
      <View
        style={[
          field.box,
          styles.row,
          isFocused && field.focused,
          Boolean(failure) && field.invalid,
        ]}
      >
        <TextInput
          multiline
          aria-label={t('label')}
          aria-invalid={Boolean(failure)}
          aria-describedby={note && noteId}
          accessibilityHint={note}
          placeholder={t('label')}
          placeholderTextColor={colors.placeholder}
          value={reply.body}
          onChangeText={reply.type}
          onContentSizeChange={({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height)}
          onFocus={() => {
            setFocused(true);
            onUse?.();
          }}
          onBlur={() => setFocused(false)}
          style={[field.text, styles.input, { height: reply.body ? textHeight : 0 }]}
          {...enterSends(send)}
        />
        <IconButton
          icon={SendPlane2Line}
          label={t('send')}
          variant="plain"
          busy={reply.isSending}
          disabled={!reply.canSend}
          onPress={send}
          style={styles.send}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ radius, size, space }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control,
    maxHeight: 112,
    lineHeight: 22,
    padding: space.md,
    paddingRight: 0,
    borderRadius: radius.control,
    // The box around it draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  send: { margin: 2 },
}));
