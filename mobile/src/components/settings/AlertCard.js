import { useTranslation } from "react-i18next";
import { formatInstant } from "../../utils/dates";
import Card from "../ui/Card";
import Pill from "../ui/Pill";
import Row from "../ui/Row";
import { ALERT_APPEARANCES } from "./alertAppearance";

export default function AlertCard({ alert, onOpen }) {
  const { t } = useTranslation();
  return (
    <Card isGroup>
      <Row
        {...ALERT_APPEARANCES[alert.type]}
        title={alert.title}
        detail={`${alert.body}\n${formatInstant(alert.createdAt)}`}
        trailing={!alert.isRead && <Pill tone="primary" label={t("alerts.unread")} />}
        onPress={() => onOpen(alert)}
      />
    </Card>
  );
}
