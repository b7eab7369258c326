import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import { getErrorText } from "../../utils/errorText";
import { canUserRetry } from "../../utils/retryableErrors";
import Button from "../ui/Button";
import Card from "../ui/Card";
import ErrorText from "../ui/ErrorText";
import IconButton from "../ui/IconButton";
import { formatFileSize } from "./documentAppearance";
import DocumentSummary from "./DocumentSummary";

export default function UploadCard({ upload, onRetry, onCancel }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { error, file } = upload;
  const { name } = file;
  const percent = Math.round(upload.progress * 100);
  const size = formatFileSize(file.sizeBytes);

  return (
    <Card>
      <DocumentSummary
        icon={error ? "cloud-offline" : "cloud-upload"}
        tone={error ? "danger" : "secondary"}
        title={name}
        status={error ? "failed" : "uploading"}
        detail={error ? size : t("vault.upload.percent", { percent, size })}
        trailing={
          <IconButton
            icon="close"
            color="textSecondary"
            label={t("vault.upload.cancel", { name })}
            onPress={onCancel}
          />
        }
      />
      {error ? (
        <>
          <ErrorText text={getErrorText(error)} />
          {canUserRetry(error) ? (
            <Button variant="tinted" label={t("common.retry")} onPress={onRetry} />
          ) : (
            <Button variant="tinted" label={t("vault.upload.discard")} onPress={onCancel} />
          )}
        </>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t("vault.upload.progress", { name })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.bar, { backgroundColor: colors.cardBorder }]}
        >
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
