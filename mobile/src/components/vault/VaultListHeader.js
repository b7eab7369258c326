import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP } from "../../constants/layout";
import LockedFeature from "../plans/LockedFeature";
import SearchField from "../ui/SearchField";
import SectionTitle from "../ui/SectionTitle";
import ResourceView from "../ui/ResourceView";
import StateMessage from "../ui/StateMessage";
import DocumentRequestCard from "./DocumentRequestCard";
import UploadCard from "./UploadCard";

/** Everything above the list of stored documents. `vault` is the result of useVault. */
export default function VaultListHeader({ vault, onOpenDocument }) {
  const { t } = useTranslation();
  const { resource, canAddDocuments, requests } = vault;

  return (
    <View style={styles.header}>
      <ResourceView resource={resource}>
        {() =>
          vault.isEmpty &&
          canAddDocuments && (
            <StateMessage
              icon="folder-open"
              tone="warning"
              title={t("vault.empty.title")}
              text={t("vault.empty.text")}
            />
          )
        }
      </ResourceView>
      {vault.uploads.map((upload) => (
        <UploadCard
          key={upload.clientId}
          upload={upload}
          onRetry={() => vault.retryUpload(upload)}
          onCancel={() => vault.cancelUpload(upload)}
        />
      ))}
      {requests.length > 0 && <SectionTitle title={t("vault.sections.requests")} />}
      {requests.map((document) => (
        <DocumentRequestCard
          key={document.id}
          document={document}
          onUpload={() => vault.openPicker(document)}
          onOpen={() => onOpenDocument(document)}
        />
      ))}
      {!canAddDocuments && <LockedFeature feature="vault" isCompact={!vault.isEmpty} />}
      {vault.hasStoredDocuments && <SectionTitle title={t("vault.sections.stored")} />}
      {vault.isSearchable && (
        <SearchField label={t("vault.search")} value={vault.query} onChangeText={vault.setQuery} />
      )}
      {vault.isSearchable && vault.matchingDocuments.length === 0 && (
        <StateMessage
          icon="search"
          title={t("common.noMatches.title")}
          text={t("common.noMatches.text")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: GAP } });
