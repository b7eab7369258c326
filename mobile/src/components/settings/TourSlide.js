import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "../ui/Card";
import QuestionHeading from "../ui/QuestionHeading";
import Row from "../ui/Row";
import ScrollContainer from "../ui/ScrollContainer";

/** slide.pointIcons maps the locale key of each point to its icon. */
export default function TourSlide({ slide, width, isCurrent }) {
  const { t } = useTranslation();
  const { id, icon, tone, pointIcons } = slide;
  const textKey = `help.tour.slides.${id}`;

  return (
    <View aria-hidden={!isCurrent} style={[styles.page, { width }]}>
      <ScrollContainer hasFooter contentContainerStyle={styles.content}>
        <QuestionHeading
          icon={icon}
          tone={tone}
          title={t(`${textKey}.title`)}
          text={t(`${textKey}.text`)}
        />
        <Card isGroup>
          {Object.entries(pointIcons).map(([pointKey, pointIcon]) => (
            <Row key={pointKey} icon={pointIcon} tone={tone} title={t(`${textKey}.${pointKey}`)} />
          ))}
        </Card>
      </ScrollContainer>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { height: "100%" },
  content: { flexGrow: 1, justifyContent: "center" },
});
