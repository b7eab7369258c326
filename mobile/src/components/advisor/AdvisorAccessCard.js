import { useTranslation } from "react-i18next";
import Card from "../ui/Card";
import Row from "../ui/Row";
import SectionTitle from "../ui/SectionTitle";

export default function AdvisorAccessCard() {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t("advisor.access.title")} />
      <Card isGroup>
        <Row
          icon="eye"
          tone="info"
          title={t("advisor.access.visible.title")}
          detail={t("advisor.access.visible.text")}
        />
        <Row
          icon="lock-closed"
          tone="success"
          title={t("advisor.access.hidden.title")}
          detail={t("advisor.access.hidden.text")}
        />
      </Card>
    </>
  );
}
