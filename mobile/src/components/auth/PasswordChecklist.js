import { checkPasswordRules } from "@bideworth/domain/auth";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

export default function PasswordChecklist({ password }) {
  const { t } = useTranslation();
  return (
    <View role="list" style={styles.list}>
      {checkPasswordRules(password).map(({ rule, isMet }) => {
        const text = t(`auth.passwordRules.${rule}`);
        return (
          <View
            key={rule}
            accessible
            role="listitem"
            aria-label={t(isMet ? "auth.ruleMet" : "auth.ruleUnmet", { text })}
            style={styles.item}
          >
            <Icon
              name={isMet ? "checkmark-circle" : "ellipse-outline"}
              size={17}
              color={isMet ? "success" : "textSecondary"}
            />
            <Text color={isMet ? "text" : "textSecondary"} style={styles.text}>
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 4, marginTop: -4 },
  item: { flexDirection: "row", alignItems: "center", gap: 8 },
  text: { flex: 1, fontSize: 13 },
});
