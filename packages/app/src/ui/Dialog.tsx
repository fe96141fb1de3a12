import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EdgeToEdge } from './Band.tsx';
import { IconButton } from './Button.tsx';
import { Row, Stack } from './Layout.tsx';
import { Footer } from './Page.tsx';
import { Text } from './Text.tsx';
import { RADIUS, space, useColours, useIsWide } from './theme.ts';
import { useWords } from './words.ts';

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered. On a phone it rises from the bottom, within the thumb's reach. */
export function Dialog({ title, subtitle, onClose, footer, children }: Props): ReactNode {
  const colours = useColours();
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const { t } = useWords();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior={Platform.OS === 'web' ? undefined : 'padding'}
        style={[
          styles.scrim,
          { backgroundColor: colours.scrim, paddingTop: top + space.xl },
          isWide && styles.centred,
        ]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.panel,
            isWide ? styles.floating : { paddingBottom: bottom },
            { backgroundColor: colours.surface },
          ]}
        >
          <Row style={styles.header}>
            <Stack gap="none" grow>
              <Text size="heading" level={2}>
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text size="small" colour="muted">
                  {subtitle}
                </Text>
              )}
            </Stack>
            <IconButton label={t('common.close')} icon="close" onPress={onClose} />
          </Row>
          <EdgeToEdge value={false}>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          </EdgeToEdge>
          {footer ? <Footer>{footer}</Footer> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center', paddingBottom: space.xl },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  floating: { width: 560, borderRadius: RADIUS },
  header: { paddingLeft: space.l, paddingRight: space.xs, paddingVertical: space.xs },
  content: { padding: space.l, paddingTop: space.xs, gap: space.l },
});
