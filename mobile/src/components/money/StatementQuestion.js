import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../ui/Button";
import ErrorText from "../ui/ErrorText";
import QuestionHeading from "../ui/QuestionHeading";
import Screen from "../ui/Screen";

// Below the options, a tip looks like another option. A tipName that has no locale text hides it.
const NO_TIP = "None";

/** The page around one question. With isList, children scroll by themselves. */
export default function StatementQuestion({
  flow,
  canContinue,
  onContinue,
  isList = false,
  children,
  ...headingProps
}) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t("statements.title")}
      backGuard={flow.backGuard}
      hasOwnScroll={isList}
      tipName={NO_TIP}
      footer={
        <>
          <ErrorText text={flow.errorText} isCentered />
          <Button
            label={t("common.continue")}
            disabled={!canContinue}
            isLoading={flow.isPending}
            onPress={onContinue}
          />
        </>
      }
    >
      <QuestionHeading {...headingProps} style={isList && styles.listHeading} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeading: { paddingHorizontal: 16 },
});
