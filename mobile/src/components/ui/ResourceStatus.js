import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import useDelayedFlag from "../../hooks/useDelayedFlag";
import useThemeColors from "../../hooks/useThemeColors";
import { formatInstant } from "../../utils/dates";
import { getErrorText } from "../../utils/errorText";
import Notice from "./Notice";

const SLOW_REQUEST_MS = 1500;

/** Says why the cached data on screen may be old: a slow request, no connection, or an error. */
export default function ResourceStatus({ resource }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const isSlow = useDelayedFlag(resource.isFetching && !resource.isRefreshing, SLOW_REQUEST_MS);
  const time = formatInstant(resource.updatedAtMs);

  if (resource.isOffline)
    return <Notice icon="cloud-offline" title={t("common.offlineSince", { time })} />;
  if (resource.error) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        title={t("common.lastUpdated", { time })}
        text={getErrorText(resource.error)}
        link={{ label: t("common.retry"), onPress: resource.refreshData }}
      />
    );
  }
  return isSlow ? (
    <ActivityIndicator aria-label={t("common.updating")} color={colors.primary} />
  ) : null;
}
