import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GAP, GUTTER } from "../../constants/layout";
import { PaletteContext } from "../../contexts/PaletteContext";
import useHardwareBack from "../../hooks/useHardwareBack";
import useThemeColors from "../../hooks/useThemeColors";
import Text from "./Text";

function Backdrop(backdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel={t("common.closeSheet")}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

// The library's own background and handle are announced as sliders, which they are not.
function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle({ indicatorStyle }) {
  return <View style={[indicatorStyle, styles.handle]} />;
}

function OpenSheet({ title, onClose, children }) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current.present();
  }, []);

  useHardwareBack(onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      // onDismiss also fires after an unmount's closing animation, when the sheet may be open again.
      onDismiss={() => modalRef.current && onClose()}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + GUTTER}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={{ backgroundColor: colors.card }}
      handleComponent={Handle}
      handleIndicatorStyle={{ backgroundColor: colors.fieldBorder }}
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
  background: { borderTopLeftRadius: 22, borderTopRightRadius: 22, pointerEvents: "none" },
  handle: { width: 34, height: 4, alignSelf: "center", marginVertical: 10, borderRadius: 2 },
  content: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: 4 },
});
