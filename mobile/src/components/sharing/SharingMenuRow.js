import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import useShares from "../../hooks/sharing/useShares";
import Row from "../ui/Row";

export default function SharingMenuRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invites, givenShares, partnerShares } = useShares();
  const status = givenShares.length + partnerShares.length > 0 ? t("sharing.menu.on") : undefined;
  return (
    <Row
      icon="people"
      tone="secondary"
      title={t("sharing.title")}
      value={invites.length > 0 ? t("sharing.menu.invites", { count: invites.length }) : status}
      onPress={() => navigation.navigate("Sharing")}
    />
  );
}
