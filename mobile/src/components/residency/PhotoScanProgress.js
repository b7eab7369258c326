import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import Card from "../ui/Card";
import QuestionHeading from "../ui/QuestionHeading";
import Text from "../ui/Text";

export default function PhotoScanProgress({ percent }) {
  const { t } = useTranslation();
  const colors = useThemeColors();

  return (
    <>
      <QuestionHeading
        icon="search"
        title={t("days.photos.progressTitle")}
        text={t("days.photos.progressText")}
      />
      <Card
        accessible
        role="progressbar"
        aria-label={t("days.photos.progressTitle")}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Text variant="figure" isCentered>
          {t("days.photos.percent", { percent })}
        </Text>
        <View style={[styles.bar, { backgroundColor: colors.cardBorder }]}>
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
