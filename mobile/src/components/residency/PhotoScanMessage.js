import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import Card from "../ui/Card";
import StateMessage from "../ui/StateMessage";

function getEmptyReason({ access, candidateCount, locatedCount }) {
  if (access !== "all") return access;
  return candidateCount > 0 && locatedCount === 0 ? "no_location" : "nothing_new";
}

/** Explains why a scan found no day to add. */
export default function PhotoScanMessage({ result }) {
  const { t } = useTranslation();
  const reason = getEmptyReason(result);
  const needsPermission = reason !== "nothing_new";

  return (
    <Card isGroup>
      <StateMessage
        icon={needsPermission ? "lock-closed" : "images"}
        tone={needsPermission ? "warning" : "info"}
        title={t(`days.photos.empty.${reason}.title`)}
        text={t(`days.photos.empty.${reason}.text`)}
        button={
          needsPermission && {
            label: t("days.openSettings"),
            onPress: () => Linking.openSettings(),
          }
        }
      />
    </Card>
  );
}
