import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import PlanPill from "../plans/PlanPill";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Inline from "../ui/Inline";
import Text from "../ui/Text";

export default function ProfileCard({ user, onPress }) {
  const { t } = useTranslation();

  return (
    <Card onPress={onPress} style={styles.card}>
      <Avatar name={user.displayName ?? user.email} />
      <View style={styles.texts}>
        <Inline style={styles.name}>
          <Text variant="sectionTitle">{user.displayName ?? t("settings.yourAccount")}</Text>
          <PlanPill />
        </Inline>
        <Text variant="detail" numberOfLines={1}>
          {user.email}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  texts: { flex: 1 },
  name: { columnGap: 6, rowGap: 2 },
});
