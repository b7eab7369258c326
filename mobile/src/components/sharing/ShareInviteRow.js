import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Row from "../ui/Row";

export default function ShareInviteRow({ share }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="people"
      tone="info"
      title={t("sharing.invite.title", { name: share.ownerName })}
      detail={t("home.viewInvite")}
      onPress={() => navigation.navigate("Sharing")}
    />
  );
}
