import { KeyboardAvoidingView, Modal, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useThemeColors from "../../hooks/useThemeColors";
import Header from "./Header";

/** Shows `list`, such as CountryList, full screen, and closes when a value is selected. */
export default function PickerModal({ disclosure, title, list: List, onSelect, ...listProps }) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();

  function selectValue(value) {
    disclosure.onClose();
    onSelect(value);
  }

  return (
    <Modal
      visible={disclosure.isOpen}
      aria-label={title}
      animationType="slide"
      onRequestClose={disclosure.onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.page, { backgroundColor: colors.background, paddingTop: insets.top }]}
      >
        <Header title={title} onBack={disclosure.onClose} />
        <List {...listProps} onSelect={selectValue} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
