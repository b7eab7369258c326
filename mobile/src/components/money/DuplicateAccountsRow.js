import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Row from "../ui/Row";

export default function DuplicateAccountsRow({ count }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="copy"
      tone="warning"
      title={t("money.duplicate.action", { count })}
      detail={t("money.duplicate.actionDetail")}
      onPress={() => navigation.navigate("Accounts")}
    />
  );
}
