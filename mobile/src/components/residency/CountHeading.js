import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** A card's first row, which ends in "165 / 183". Takes Row's props. */
export default function CountHeading({ dayCount, maxDays, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <Row
      {...rowProps}
      style={styles.heading}
      trailing={
        <Text variant="amount">
          {dayCount}
          {maxDays !== null && <Text variant="detail">{t("residency.ofLimit", { maxDays })}</Text>}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ heading: { minHeight: 0, paddingVertical: 0 } });
