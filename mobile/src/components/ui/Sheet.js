import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { BackHandler, Keyboard, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GAP, GUTTER } from "../../constants/layout";
import { PaletteContext } from "../../contexts/PaletteContext";
import useThemeColors from "../../hooks/useThemeColors";
import Text from "./Text";

function Backdrop(backdropProps) {
  return <BottomSheetBackdrop {...backdropProps} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function OpenSheet({ title, onClose, children }) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current.present();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // onDismiss also fires after an unmount's closing animation, when the sheet may be open again.
      onDismiss={() => modalRef.current && onClose()}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + GUTTER}
      backdropComponent={Backdrop}
      backgroundStyle={[styles.background, { backgroundColor: colors.card }]}
      handleIndicatorStyle={[styles.handle, { backgroundColor: colors.fieldBorder }]}
    >
      <BottomSheetScrollView
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
      >
        <PaletteContext value={colors}>
          <Text variant="headerTitle" role="heading">
            {title}
          </Text>
          {children}
        </PaletteContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet. disclosure: `{ isOpen, onClose }`. Its children render outside the screen's route. */
export default function Sheet({ disclosure, ...sheetProps }) {
  return disclosure.isOpen ? <OpenSheet onClose={disclosure.onClose} {...sheetProps} /> : null;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: 22, borderTopRightRadius: 22 },
  handle: { width: 34, height: 4 },
  content: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: 4 },
});
