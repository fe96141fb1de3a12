import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EdgeToEdge } from './Band.tsx';
import { IconButton } from './Button.tsx';
import { Row, Stack } from './Layout.tsx';
import { Text } from './Text.tsx';
import { space, useColours, useIsWide } from './theme.ts';
import { useWords } from './words.ts';

export interface PageProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Stands at the end of the title's row. */
  aside?: ReactNode;
  /** Stays in reach under the scrolling content. */
  footer?: ReactNode;
  /** For content that reads badly when it is stretched. */
  narrow?: boolean;
  /** For content that does its own scrolling. */
  fixed?: boolean;
  /** With no tab bar below, the page itself keeps clear of the home bar. */
  reachesBottom?: boolean;
  children: ReactNode;
}

export function Page({
  title,
  subtitle,
  onBack,
  aside,
  footer,
  narrow,
  fixed,
  reachesBottom,
  children,
}: PageProps): ReactNode {
  const colours = useColours();
  const isWide = useIsWide();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { t } = useWords();
  const column = [
    styles.column,
    isWide && { paddingHorizontal: space.xxl, maxWidth: narrow ? 784 : 1280 },
  ];
  const clear = {
    paddingTop: top,
    paddingLeft: isWide ? 0 : left,
    paddingRight: right,
    paddingBottom: reachesBottom ? bottom : 0,
  };
  return (
    <KeyboardAvoidingView
      behavior={Platform.OS === 'web' ? undefined : 'padding'}
      style={styles.fill}
    >
      <View role="main" style={[styles.fill, clear, { backgroundColor: colours.ground }]}>
        <Row
          gap="s"
          style={[
            column,
            isWide ? styles.wideHeader : styles.header,
            onBack && !isWide && { paddingLeft: space.xs },
          ]}
        >
          {onBack && <IconButton label={t('common.back')} icon="back" onPress={onBack} />}
          <Stack gap="none" grow>
            <Text size={isWide || title.length < 18 ? 'title' : 'heading'} level={1}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text size="small" colour="muted">
                {subtitle}
              </Text>
            )}
          </Stack>
          {aside}
        </Row>
        <EdgeToEdge value={!isWide}>
          {fixed ? (
            <Stack gap="l" grow style={column}>
              {children}
            </Stack>
          ) : (
            <Scroll>
              <Stack gap="l" style={column}>
                {children}
              </Stack>
            </Scroll>
          )}
        </EdgeToEdge>
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

export function Scroll({ children }: { children: ReactNode }): ReactNode {
  return (
    // Focusable, so that a keyboard can scroll content that has no controls.
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: space.xl }}
    >
      {children}
    </ScrollView>
  );
}

export function Footer({ children }: { children: ReactNode }): ReactNode {
  const { surface, line } = useColours();
  return (
    <Row gap="s" wrap style={[styles.footer, { backgroundColor: surface, borderColor: line }]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%' },
  header: { minHeight: 64, paddingHorizontal: space.l, paddingVertical: space.s },
  wideHeader: { minHeight: 96, paddingVertical: space.l },
  footer: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderTopWidth: 1,
    justifyContent: 'flex-end',
  },
});
