import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { LIGHT_PALETTE } from "../../constants/palettes";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import Text from "../ui/Text";
import CodeText from "./CodeText";

const QR_CODE_SIZE = 200;
const QUIET_ZONE_SIZE = 18;

/** The QR code is dark on light in both themes, because some scanners read no other. */
export default function AuthenticatorKey({ secret, otpauthUrl, onCopy }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View accessible role="img" aria-label={t("security.twoStep.qrCode")} style={styles.qrCode}>
        <QRCode
          value={otpauthUrl}
          size={QR_CODE_SIZE}
          quietZone={QUIET_ZONE_SIZE}
          color={LIGHT_PALETTE.text}
          backgroundColor={LIGHT_PALETTE.card}
        />
      </View>
      <View style={styles.key}>
        <View style={styles.texts}>
          <Text variant="detail">{t("security.twoStep.key")}</Text>
          <CodeText>{secret.match(/.{1,4}/g).join(" ")}</CodeText>
        </View>
        <IconButton
          icon="copy-outline"
          isOutlined
          label={t("security.twoStep.copyKey")}
          onPress={onCopy}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: "center", borderRadius: 12, overflow: "hidden" },
  key: { flexDirection: "row", alignItems: "center", gap: 10 },
  texts: { flex: 1, gap: 2 },
});
