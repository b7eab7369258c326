import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE, GUTTER, MIN_TARGET_SIZE } from "../../constants/layout";
import useDisclosure from "../../hooks/useDisclosure";
import useHideBalances from "../../hooks/useHideBalances";
import AlertBell from "../settings/AlertBell";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import ShowingSheet from "./ShowingSheet";

/** The Showing picker, which names whose money is on screen, then the eye and the bell. */
export default function HomeHeader({ scope, partners, onSelectPartner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hideBalances, toggleHideBalances } = useHideBalances();
  const disclosure = useDisclosure();

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t("home.showingLabel", { title: scope.title })}
        onPress={disclosure.onOpen}
        style={styles.picker}
      >
        <Text variant="detail" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t("home.showing")}
        </Text>
        <View style={styles.titleLine}>
          <Text
            role="heading"
            variant="tabTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {scope.title}
          </Text>
          <Icon name="chevron-down" size={16} color="primary" />
        </View>
      </Touchable>
      <IconButton
        isOutlined
        icon={hideBalances ? "eye-off-outline" : "eye-outline"}
        label={t(hideBalances ? "home.showBalances" : "home.hideBalances")}
        onPress={toggleHideBalances}
      />
      <AlertBell />
      <ShowingSheet
        disclosure={disclosure}
        partners={partners}
        ownerId={scope.ownerId}
        onSelect={onSelectPartner}
        onOpenSharing={() => navigation.navigate("Sharing")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: GUTTER,
  },
  picker: { flex: 1, minHeight: MIN_TARGET_SIZE },
  titleLine: { flexDirection: "row", alignItems: "center", gap: 6 },
  title: { flexShrink: 1, fontSize: 22 },
});
