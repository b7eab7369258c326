import { useTranslation } from "react-i18next";
import { getErrorText } from "../../utils/errorText";
import ResourceStatus from "./ResourceStatus";
import Skeleton from "./Skeleton";
import StateMessage from "./StateMessage";

/** Renders the loading, error and offline states of a useResource result, then children(data). */
export default function ResourceView({ resource, children }) {
  const { t } = useTranslation();

  if (resource.data) {
    return (
      <>
        <ResourceStatus resource={resource} />
        {children?.(resource.data)}
      </>
    );
  }
  if (!resource.error) return <Skeleton />;
  return (
    <StateMessage
      icon={resource.isOffline ? "cloud-offline" : "alert-circle"}
      tone={resource.isOffline ? "info" : "danger"}
      title={t("common.loadFailed")}
      text={getErrorText(resource.error)}
      button={{
        label: t("common.retry"),
        variant: "tinted",
        isLoading: resource.isRefreshing,
        onPress: resource.refreshData,
      }}
    />
  );
}
