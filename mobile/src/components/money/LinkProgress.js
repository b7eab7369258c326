import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import Card from "../ui/Card";
import Pill from "../ui/Pill";
import Row from "../ui/Row";

const STAGES = ["linking", "fetching", "done"];

export default function LinkProgress({ stage: currentStage, hasFailed }) {
  const { t } = useTranslation();
  const colors = useThemeColors();

  function getRowProps(stage) {
    const offset = STAGES.indexOf(stage) - STAGES.indexOf(currentStage);
    if (offset < 0 || currentStage === "done") return { icon: "checkmark", tone: "success" };
    if (offset > 0) return { icon: "ellipsis-horizontal", tone: "info" };
    if (hasFailed)
      return {
        icon: "close",
        tone: "danger",
        trailing: <Pill tone="danger" label={t("money.link.failed")} />,
      };
    return {
      icon: "sync",
      trailing: <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} />,
    };
  }

  return (
    <Card isGroup>
      {STAGES.map((stage) => (
        <Row key={stage} title={t(`money.link.stages.${stage}`)} {...getRowProps(stage)} />
      ))}
    </Card>
  );
}
