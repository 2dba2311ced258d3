import { LINK_LIFE_MIN } from '@turnlark/rules/mailedLinks';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SubmitContext } from '@/components/form/SubmitContext';
import { AppText } from '@/components/ui/AppText';
import { AppVersion } from '@/components/ui/AppVersion';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { LanguageChoice } from '@/features/language/LanguageChoice';
import { useNeedsServer } from '@/features/server/useNeedsServer';
import { useSession } from '@/features/session/useSession';
import { themedStyles } from '@/theme/themedStyles';
import { useIsWide } from '@/theme/useIsWide';
import { AuthLink } from './AuthLink';

const OTHER_PAGE = {
  // On a phone sign-in stays underneath, for Back to return to.
  signIn: { href: '/sign-up', replace: Platform.OS === 'web' },
  signUp: { href: '/sign-in', dismissTo: true },
} as const;

type MailStep =
  'askLink' | 'code' | 'link' | 'askReset' | 'resetSent' | 'reset' | 'deadLink' | 'uncheckedLink';

interface Props {
  purpose: keyof typeof OTHER_PAGE | MailStep | 'server' | 'otherServer';
  /** Whom the page is about, where its lead says so. */
  email?: string;
  busy?: boolean;
  onSubmit: () => void;
  /** Another way to go on, under the main button. */
  alternative?: ReactNode;
  children: ReactNode;
}

function WayOut({ purpose }: Pick<Props, 'purpose'>): ReactElement | null {
  const { t } = useTranslation('auth');
  const isSignedIn = useSession().status === 'signedIn';
  if (useNeedsServer()) {
    return purpose === 'server' ? null : (
      <AuthLink href="/server" dismissTo>
        {t('backToSignIn')}
      </AuthLink>
    );
  }
  if (purpose !== 'signIn' && purpose !== 'signUp') {
    return (
      <AuthLink href={isSignedIn ? '/' : '/sign-in'} dismissTo>
        {t(isSignedIn ? 'backToWaitlist' : 'backToSignIn')}
      </AuthLink>
    );
  }
  return (
    <>
      <AppText color="textMuted">{t(`${purpose}.otherPrompt`)}</AppText>
      <AuthLink {...OTHER_PAGE[purpose]}>{t(`${purpose}.other`)}</AuthLink>
    </>
  );
}

export function AuthPage({
  purpose,
  email,
  busy,
  onSubmit,
  alternative,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const isWide = useIsWide();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={[styles.form, isWide && styles.card]}>
            <Logo size={80} />
            <View style={styles.titles}>
              <AppText role="heading" aria-level={1} variant="display" color="brand">
                {t(`${purpose}.title`)}
              </AppText>
              <AppText color="textMuted">
                {t(`${purpose}.lead`, { email, minutes: LINK_LIFE_MIN })}
              </AppText>
            </View>
            <SubmitContext value={onSubmit}>{children}</SubmitContext>
            <Button
              label={t(`${purpose}.submit`)}
              busy={busy}
              onPress={onSubmit}
              style={styles.submit}
            />
            {alternative}
            <View style={styles.other}>
              <WayOut purpose={purpose} />
            </View>
          </View>
          {(purpose === 'signIn' || purpose === 'server') && (
            <View style={styles.language}>
              <LanguageChoice />
            </View>
          )}
          <AppVersion />
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow, size, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: space.lg, padding: space.xl },
  form: { width: '100%', maxWidth: size.dialog, margin: 'auto', gap: space.lg },
  card: {
    maxWidth: 480,
    padding: 40,
    paddingBottom: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  titles: { gap: space.xs, marginBottom: space.sm },
  language: { alignItems: 'center' },
  submit: { marginTop: space.sm },
  other: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
}));
