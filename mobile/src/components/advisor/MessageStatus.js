import moment from "moment";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

export default function MessageStatus({ message: { senderRole, state, sentAt }, uploadPercent }) {
  const { t } = useTranslation();
  const isOwn = senderRole === "member";

  function getStatusText() {
    const time = moment(sentAt).format("HH:mm");
    if (state === "sent") return isOwn ? t("advisor.message.sent", { time }) : time;
    if (uploadPercent === null) return t("advisor.message.sending");
    return t("advisor.message.uploading", { percent: uploadPercent });
  }

  return (
    <View style={[styles.status, isOwn && styles.own]}>
      {state === "sending" && <Icon name="time-outline" size={13} color="textSecondary" />}
      <Text variant="detail">{getStatusText()}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    marginTop: 3,
    paddingHorizontal: 2,
  },
  own: { alignSelf: "flex-end" },
});
