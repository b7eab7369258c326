import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { GUTTER } from "../../constants/layout";
import Notice from "./Notice";

function renderToast(tone, icon, title) {
  return (
    <View style={styles.toast}>
      <Notice tone={tone} icon={icon} title={title} />
    </View>
  );
}

const TOAST_CONFIG = {
  success: ({ text1 }) => renderToast("success", "checkmark-circle", text1),
  error: ({ text1 }) => renderToast("danger", "alert-circle", text1),
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 60} />;
}

const styles = StyleSheet.create({ toast: { alignSelf: "stretch", marginHorizontal: GUTTER } });
