import { isAwaitingUpload } from "@bideworth/domain/vault";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import useDocuments from "../../hooks/vault/useDocuments";
import Row from "../ui/Row";

export default function VaultMenuRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { resource, documents } = useDocuments();
  const requestCount = documents.filter(isAwaitingUpload).length;

  return (
    <Row
      icon="folder"
      tone="warning"
      title={t("vault.title")}
      detail={requestCount > 0 && t("vault.requestCount", { count: requestCount })}
      value={resource.data && t("vault.fileCount", { count: resource.data.fileCount })}
      onPress={() => navigation.navigate("Vault")}
    />
  );
}
