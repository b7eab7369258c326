import { hasStoredFile } from "@bideworth/domain/vault";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useDisclosure from "../../hooks/useDisclosure";
import useDocuments from "../../hooks/vault/useDocuments";
import IconButton from "../ui/IconButton";
import PickerModal from "../ui/PickerModal";
import Row from "../ui/Row";
import { getDocumentRowProps } from "./documentAppearance";
import DocumentList from "./DocumentList";

/** Links a vault document, or opens and unlinks the linked one. onChange takes its id or null. */
export default function DocumentLinkRow({ documentId, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { resource, documents } = useDocuments();
  const pickerDisclosure = useDisclosure();

  function openVault() {
    pickerDisclosure.onClose();
    navigation.navigate("Vault");
  }

  if (!documentId) {
    return (
      <>
        <Row
          icon="attach"
          tone="warning"
          title={t("vault.link.attach")}
          detail={t("vault.link.hint")}
          onPress={pickerDisclosure.onOpen}
        />
        <PickerModal
          disclosure={pickerDisclosure}
          title={t("vault.link.pickerTitle")}
          list={DocumentList}
          resource={resource}
          documents={documents.filter(hasStoredFile)}
          onOpenVault={openVault}
          onSelect={onChange}
        />
      </>
    );
  }

  // The list may not have loaded yet.
  const document = documents.filter(hasStoredFile).find(({ id }) => id === documentId);
  const rowProps = document
    ? getDocumentRowProps(document)
    : { icon: "document-text", title: t("vault.link.attached") };
  return (
    <View style={styles.container}>
      <Row
        {...rowProps}
        hasChevron={false}
        style={styles.row}
        onPress={() => navigation.navigate("Document", { documentId })}
      />
      <IconButton
        icon="close"
        color="textSecondary"
        label={t("vault.link.remove")}
        onPress={() => onChange(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", alignItems: "center" },
  row: { flex: 1 },
});
