import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { formatShortDate, getLocalDate } from "../../utils/dates";
import LinkButton from "../ui/LinkButton";
import Row from "../ui/Row";

export default function ReconnectRow({ connection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, institutionName, consentExpiresAt, isExpiring, problemCode } = connection;
  const title = t("money.reconnect.title", { institutionName });
  const date = formatShortDate(getLocalDate(consentExpiresAt));
  const expiryKey = isExpiring ? "money.reconnect.expiringDetail" : "money.reconnect.detail";
  return (
    <Row
      icon="link"
      tone={isExpiring ? "warning" : "danger"}
      title={title}
      detail={t(problemCode === "link_timed_out" ? "errors.link_timed_out" : expiryKey, { date })}
      trailing={
        <LinkButton
          label={t("money.reconnect.link")}
          aria-label={title}
          onPress={() => navigation.navigate("BankLink", { connectionId: id, institutionName })}
        />
      }
    />
  );
}
