import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { CoveredContext } from './covered';
import { PaletteScope } from './PaletteScope';
import { RevealContext } from './reveal';

const PLACEMENTS = {
  dialog: { outer: 'justify-center p-4', panel: 'max-w-dialog rounded-2xl' },
  sheet: { outer: 'justify-end pt-6', panel: 'max-w-column rounded-t-2xl' },
  tallSheet: { outer: 'pt-6', panel: 'max-w-column flex-1 rounded-t-2xl' },
};

interface Props {
  title: string;
  placement: keyof typeof PLACEMENTS;
  /** For the back button and Escape. A tap outside does nothing, as it is too easily made by accident. */
  onClose(): void;
  children: ReactNode;
}

const stayPut = (): void => {};

export function Overlay({ title, placement, onClose, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isCovered = useContext(CoveredContext);
  const { outer, panel } = PLACEMENTS[placement];
  return (
    <Modal visible={!isCovered} transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose} aria-label={title}>
      <PaletteScope className="flex-1 bg-scrim">
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
          <View className={`flex-1 items-center ${outer}`}>
            <View
              onAccessibilityEscape={onClose}
              className={`w-full shrink border border-rule bg-panel ${panel}`}
              style={{ paddingBottom: placement === 'dialog' ? 0 : insets.bottom }}
            >
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-4">
                {/* It takes a browser's focus first, so that a repeated Enter cannot press Delete. */}
                <AppText variant="heading" level={2} {...{ tabIndex: -1 }}>
                  {title}
                </AppText>
                <RevealContext value={stayPut}>{children}</RevealContext>
              </ScrollView>
            </View>
          </View>
        </KeyboardAvoidingView>
      </PaletteScope>
    </Modal>
  );
}
