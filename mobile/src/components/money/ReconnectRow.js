import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { formatShortDate, getLocalDate } from "../../utils/dates";
import LinkButton from "../ui/LinkButton";
import Row from "../ui/Row";

export default function ReconnectRow({ connection: { id, institutionName, consentExpiresAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="link"
      tone="danger"
      title={t("money.reconnect.title", { institutionName })}
      detail={t("money.reconnect.detail", {
        date: formatShortDate(getLocalDate(consentExpiresAt)),
      })}
      trailing={
        <LinkButton
          label={t("money.reconnect.link")}
          onPress={() => navigation.navigate("BankLink", { connectionId: id, institutionName })}
        />
      }
    />
  );
}
