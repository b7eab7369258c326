import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/layout";
import useDocumentRequest from "../../hooks/advisor/useDocumentRequest";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import LinkButton from "../ui/LinkButton";
import Touchable from "../ui/Touchable";
import AttachmentSheet from "../vault/AttachmentSheet";
import UploadCard from "../vault/UploadCard";
import TaskSummary from "./TaskSummary";

/** With isProminent, a full-width button replaces the Upload link. */
export default function DocumentRequestRow({ task, isProminent = false }) {
  const { t } = useTranslation();
  const request = useDocumentRequest(task);
  const { upload, attachmentDisclosure, showDocument } = request;

  if (task.status === "done") {
    return (
      <Touchable disabled={!showDocument} onPress={showDocument}>
        <TaskSummary task={task}>
          <Icon name="checkmark-circle" size={26} color="success" />
        </TaskSummary>
      </Touchable>
    );
  }
  return (
    <View style={(isProminent || upload) && styles.expanded}>
      <TaskSummary task={task}>
        {!upload && !isProminent && (
          <LinkButton label={t("advisor.tasks.upload")} onPress={attachmentDisclosure.onOpen} />
        )}
      </TaskSummary>
      {!upload && isProminent && (
        <Button
          label={t("advisor.tasks.chooseFile")}
          onPress={attachmentDisclosure.onOpen}
          style={styles.button}
        />
      )}
      {upload && (
        <UploadCard upload={upload} onRetry={request.retryUpload} onCancel={request.cancelUpload} />
      )}
      <AttachmentSheet disclosure={attachmentDisclosure} onPick={request.uploadDocument} />
    </View>
  );
}

const styles = StyleSheet.create({
  expanded: { paddingBottom: 8 },
  button: { minHeight: MIN_TARGET_SIZE },
});
