import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Row from "../ui/Row";

export default function UnreadMessagesRow({ advisor, unreadCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="chatbubbles"
      tone="secondary"
      title={t("advisor.unreadCount", { count: unreadCount })}
      detail={t("advisor.from", { name: advisor.displayName })}
      onPress={() => navigation.navigate("Advisor")}
    />
  );
}
