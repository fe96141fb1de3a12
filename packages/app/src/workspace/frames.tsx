import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';
import { Platform } from 'react-native';
import { EdgeToEdge } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { confirm } from '../ui/confirm.tsx';
import { Dialog } from '../ui/Dialog.tsx';
import { Stack } from '../ui/Layout.tsx';
import { Page, type PageProps } from '../ui/Page.tsx';
import { space, useIsWide } from '../ui/theme.ts';
import { useWords } from '../ui/words.ts';
import { useGo } from './navigation.ts';

/** A page that a phone reaches through More, and so leaves with a back arrow. */
export function MorePage({
  action,
  ...props
}: PageProps & { action?: { label: string; onPress: () => void } }): ReactNode {
  const go = useGo();
  const isWide = useIsWide();
  // The page's main action is by the title for a mouse, and at the bottom for a thumb.
  const button = action && <Button kind="primary" icon="add" grow={!isWide} {...action} />;
  return isWide ? (
    <Page aside={button} {...props} />
  ) : (
    <Page onBack={go.back} footer={button} {...props} />
  );
}

export function useSheetsAreDialogs(): boolean {
  return useIsWide() && Platform.OS === 'web';
}

/** One record or form: a dialog in a wide browser, and a page of its own on a phone. */
export function Sheet({
  children,
  ...props
}: Pick<PageProps, 'title' | 'subtitle' | 'footer' | 'children'>): ReactNode {
  const go = useGo();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  // A dialog floats over every screen, so it must step aside for one that it has opened.
  if (useSheetsAreDialogs())
    return (
      isFocused && (
        <Dialog {...props} onClose={go.back}>
          {children}
        </Dialog>
      )
    );
  return (
    <Page {...props} onBack={go.back} narrow reachesBottom>
      <EdgeToEdge value={false}>
        <Stack gap="l" style={!isWide && { paddingHorizontal: space.l }}>
          {children}
        </Stack>
      </EdgeToEdge>
    </Page>
  );
}

/** Asks before the screen closes over typed text. Returns the way to close it once that is saved. */
export function useLeaving<Values extends FieldValues>({
  control,
}: UseFormReturn<Values>): () => void {
  const { t } = useWords();
  const go = useGo();
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const { isDirty } = useFormState({ control });
  usePreventRemove(isDirty, ({ data }) => {
    const question = {
      title: t('common.discardQuestion'),
      yes: t('common.discard'),
      no: t('common.keepEditing'),
    };
    void (isSaved.current ? Promise.resolve(true) : confirm(question)).then(
      (leaves) => leaves && navigation.dispatch(data.action),
    );
  });
  return () => {
    isSaved.current = true;
    go.back();
  };
}
