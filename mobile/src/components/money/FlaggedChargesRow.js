import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Row from "../ui/Row";

export default function FlaggedChargesRow({ count }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="flag"
      tone="warning"
      title={t("home.chargesToCheck", { count })}
      detail={t("home.chargesToCheckDetail")}
      onPress={() => navigation.navigate("Transactions", { isFlaggedOnly: true })}
    />
  );
}
