import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import Notice from "../ui/Notice";

/** Explains the `problem` of a useTrackingStatus result, with the link that fixes it. */
export default function TrackingProblemNotice({ status, onDismiss }) {
  const { t } = useTranslation();
  const { problem } = status;
  const link =
    problem === "moved" || problem === "undetermined"
      ? { label: t("days.problems.trackHere"), onPress: status.openSetup }
      : { label: t("days.openSettings"), onPress: () => Linking.openSettings() };

  return (
    <Notice
      tone={problem === "moved" || problem === "while_using" ? "info" : "warning"}
      icon="navigate"
      title={t(`days.problems.${problem}.title`)}
      text={t(`days.problems.${problem}.text`)}
      links={[link]}
      onDismiss={onDismiss}
    />
  );
}
