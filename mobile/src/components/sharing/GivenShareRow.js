import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Pill from "../ui/Pill";
import Row from "../ui/Row";

export default function GivenShareRow({ share }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="people"
      tone="secondary"
      title={share.viewerName ?? share.invitedEmail}
      detail={t("sharing.accountCount", { count: share.accountCount })}
      trailing={share.status === "invited" && <Pill label={t("sharing.invited")} />}
      hasChevron
      onPress={() => navigation.navigate("ShareForm", { share })}
    />
  );
}
