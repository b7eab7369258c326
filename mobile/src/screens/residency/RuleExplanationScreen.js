import { useTranslation } from "react-i18next";
import Card from "../../components/ui/Card";
import Icon from "../../components/ui/Icon";
import Notice from "../../components/ui/Notice";
import Row from "../../components/ui/Row";
import Screen from "../../components/ui/Screen";
import SectionTitle from "../../components/ui/SectionTitle";
import Text from "../../components/ui/Text";
import useRuleExplanation from "../../hooks/residency/useRuleExplanation";

function TextSection({ title, paragraphs }) {
  if (paragraphs.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <Card>
        {paragraphs.map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </Card>
    </>
  );
}

export default function RuleExplanationScreen({ route }) {
  const { t } = useTranslation();
  const { explanation, openSource } = useRuleExplanation(route.params);

  return (
    <Screen title={explanation.title}>
      <TextSection title={t("residency.explanation.test")} paragraphs={[explanation.test]} />
      <TextSection title={t("residency.explanation.day")} paragraphs={[explanation.day]} />
      <TextSection title={t("residency.explanation.notes")} paragraphs={explanation.notes} />
      <Notice text={explanation.disclaimer} />
      {explanation.sources.length > 0 && (
        <>
          <SectionTitle title={t("residency.explanation.sources")} />
          <Card isGroup>
            {explanation.sources.map(({ title, url }) => (
              <Row
                key={title}
                role="link"
                icon="document-text"
                tone="info"
                title={title}
                trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
                onPress={() => openSource(url)}
              />
            ))}
          </Card>
          <Text variant="detail">{explanation.evidenceText}</Text>
        </>
      )}
    </Screen>
  );
}
