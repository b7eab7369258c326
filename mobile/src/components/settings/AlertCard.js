import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatInstant } from "../../utils/dates";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import Inline from "../ui/Inline";
import Text from "../ui/Text";
import { ALERT_APPEARANCES } from "./alertAppearance";

export default function AlertCard({ alert, onOpen }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card} onPress={() => onOpen(alert)}>
      <IconTile {...ALERT_APPEARANCES[alert.type]} />
      <View style={styles.texts}>
        <Text variant="rowTitle">{alert.title}</Text>
        <Text variant="detail">{alert.body}</Text>
        <Inline isSpread>
          <Text variant="caption" color="textSecondary">
            {formatInstant(alert.createdAt)}
          </Text>
          {!alert.isRead && (
            <Text variant="caption" color="primary">
              {t("alerts.unread")}
            </Text>
          )}
        </Inline>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", paddingVertical: 12 },
  texts: { flex: 1, gap: 3 },
});
