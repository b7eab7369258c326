import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import PlanPill from "../plans/PlanPill";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Inline from "../ui/Inline";
import Text from "../ui/Text";

export default function ProfileCard({ user, onPress }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [initial] = user.displayName ?? user.email;

  return (
    <Card onPress={onPress} style={styles.card}>
      <View aria-hidden style={[styles.avatar, { backgroundColor: colors.primary }]}>
        <Text
          variant="headerTitle"
          color="onPrimary"
          allowFontScaling={false}
          style={styles.initial}
        >
          {initial}
        </Text>
      </View>
      <View style={styles.texts}>
        <Inline style={styles.name}>
          <Text variant="sectionTitle">{user.displayName ?? t("settings.yourAccount")}</Text>
          <PlanPill />
        </Inline>
        <Text variant="detail" numberOfLines={1}>
          {user.email}
        </Text>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  avatar: {
    width: 52,
    height: 52,
    borderRadius: 26,
    alignItems: "center",
    justifyContent: "center",
  },
  initial: { fontSize: 22, textTransform: "uppercase" },
  texts: { flex: 1 },
  name: { columnGap: 6, rowGap: 2 },
});
