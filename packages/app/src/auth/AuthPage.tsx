import type { Language } from '@worktime/domain';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../ui/Button.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Row, Stack } from '../ui/Layout.tsx';
import { Text } from '../ui/Text.tsx';
import { space, useColours, useIsWide } from '../ui/theme.ts';
import { useWords } from '../ui/words.ts';
import { useSession } from '../workspace/session.ts';

/** Each language is named in itself, so that anyone can find their own. */
export const languageNames: Record<Language, string> = { fi: 'Suomi', en: 'English' };

export function AuthPage({
  title,
  offersLanguage = true,
  children,
}: {
  title: string;
  offersLanguage?: boolean;
  children: ReactNode;
}): ReactNode {
  const colours = useColours();
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const { t, language } = useWords();
  const { setDeviceLanguage, state } = useSession();
  const other = language === 'fi' ? 'en' : 'fi';
  return (
    <KeyboardAvoidingView
      behavior={Platform.OS === 'web' ? undefined : 'padding'}
      style={[styles.fill, isWide && styles.sideBySide, { backgroundColor: colours.ground }]}
    >
      {!isWide && <StatusBar style="light" />}
      <Stack
        role="banner"
        gap="xxl"
        style={[
          isWide ? styles.poster : styles.band,
          { borderTopWidth: top, borderColor: colours.berry, backgroundColor: colours.berry },
        ]}
      >
        <Row>
          <Icon name="clock" colour="white" size={26} />
          <Text size="heading" colour="white" grow>
            {t('common.appName')}
          </Text>
          {offersLanguage && state.status !== 'signedIn' && (
            <Button
              kind="deep"
              label={languageNames[other]}
              onPress={() => setDeviceLanguage(other)}
            />
          )}
        </Row>
        {isWide && (
          <Stack gap="xl" grow style={styles.pitch}>
            <Text size="timer" colour="white">
              {t('auth.tagline')}
            </Text>
            {(['tap', 'hours', 'record'] as const).map((point) => (
              <Row key={point}>
                <Icon name="check" colour="onDeep" />
                <Text colour="white">{t(`auth.points.${point}`)}</Text>
              </Row>
            ))}
          </Stack>
        )}
      </Stack>
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, isWide && styles.pitch]}
      >
        <Stack gap="l" style={[styles.form, { paddingBottom: bottom }]}>
          <Text size="title" level={1}>
            {title}
          </Text>
          {children}
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  band: { paddingHorizontal: space.l, minHeight: 72, justifyContent: 'center' },
  poster: { width: '42%', padding: 48 },
  pitch: { justifyContent: 'center' },
  page: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.l,
    paddingVertical: space.xl,
  },
  form: { width: '100%', maxWidth: 420 },
});
