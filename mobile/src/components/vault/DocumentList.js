import { searchByName } from "@bideworth/domain/text";
import { useTranslation } from "react-i18next";
import ResourceView from "../ui/ResourceView";
import SearchList from "../ui/SearchList";
import StateMessage from "../ui/StateMessage";
import { getDocumentRowProps } from "./documentAppearance";

/** A PickerModal list whose values are the ids of documents. */
export default function DocumentList({ resource, documents, onOpenVault, ...listProps }) {
  const { t } = useTranslation();

  if (documents.length === 0) {
    return (
      <ResourceView resource={resource}>
        {() => (
          <StateMessage
            icon="folder-open"
            tone="warning"
            title={t("vault.empty.title")}
            text={t("vault.link.emptyText")}
            button={{ label: t("vault.link.openVault"), onPress: onOpenVault }}
          />
        )}
      </ResourceView>
    );
  }
  return (
    <SearchList
      searchLabel={t("vault.search")}
      searchValues={(query) =>
        searchByName(documents, query, ({ name }) => [name]).map(({ id }) => id)
      }
      getRowProps={(documentId) =>
        getDocumentRowProps(documents.find(({ id }) => id === documentId))
      }
      {...listProps}
    />
  );
}
