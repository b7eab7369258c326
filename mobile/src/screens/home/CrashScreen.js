import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import StateMessage from "../../components/ui/StateMessage";
import { GUTTER } from "../../constants/layout";
import useThemeColors from "../../hooks/useThemeColors";

export default function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const colors = useThemeColors();

  return (
    <View style={[styles.page, { backgroundColor: colors.background }]}>
      <StateMessage
        icon="alert-circle-outline"
        tone="danger"
        title={t("common.crash.title")}
        text={t("common.crash.text")}
        button={{ label: t("common.crash.reopen"), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: "center", padding: GUTTER },
});
