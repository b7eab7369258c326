import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** A card's first row, with Row's props. Given `counts`, it ends in "165 / 183". */
export default function CardHeading({ counts, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <Row
      style={styles.heading}
      trailing={
        counts && (
          <Text variant="amount">
            {counts.dayCount}
            <Text variant="detail">{t("residency.ofLimit", { maxDays: counts.maxDays })}</Text>
          </Text>
        )
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ heading: { minHeight: 0, paddingVertical: 0 } });
