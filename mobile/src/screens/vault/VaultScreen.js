import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import Screen from "../../components/ui/Screen";
import ScrollContainer from "../../components/ui/ScrollContainer";
import AttachmentSheet from "../../components/vault/AttachmentSheet";
import { getDocumentRowProps } from "../../components/vault/documentAppearance";
import DocumentSummary from "../../components/vault/DocumentSummary";
import VaultListHeader from "../../components/vault/VaultListHeader";
import useVault from "../../hooks/vault/useVault";

export default function VaultScreen({ navigation }) {
  const { t } = useTranslation();
  const vault = useVault();
  const listRef = useRef(null);
  const { resource } = vault;
  const showDocument = ({ id }) => navigation.navigate("Document", { documentId: id });

  function uploadAndShowProgress(file) {
    vault.uploadPickedFile(file);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <Screen
      title={t("vault.title")}
      subtitle={resource.data && t("vault.fileCount", { count: resource.data.fileCount })}
      hasOwnScroll
      footer={
        vault.canAddDocuments && (
          <Button icon="add" label={t("vault.add")} onPress={vault.openPicker} />
        )
      }
    >
      <ScrollContainer
        ref={listRef}
        component={FlatList}
        refreshable={resource}
        hasFooter={vault.canAddDocuments}
        data={vault.matchingDocuments}
        ListHeaderComponent={<VaultListHeader vault={vault} onOpenDocument={showDocument} />}
        renderItem={({ item: document }) => (
          <Card onPress={() => showDocument(document)}>
            <DocumentSummary {...getDocumentRowProps(document)} status={document.status} />
          </Card>
        )}
      />
      <AttachmentSheet
        disclosure={vault.pickerDisclosure}
        title={vault.pickerTitle}
        onPick={uploadAndShowProgress}
      />
    </Screen>
  );
}
