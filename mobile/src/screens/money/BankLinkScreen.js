import { useTranslation } from "react-i18next";
import LinkProgress from "../../components/money/LinkProgress";
import Button from "../../components/ui/Button";
import QuestionHeading from "../../components/ui/QuestionHeading";
import Screen from "../../components/ui/Screen";
import useBankLink from "../../hooks/money/useBankLink";

export default function BankLinkScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { stage, accountCount, errorText, retryLink } = useBankLink(route.params);
  const isDone = stage === "done";

  function getHeadingProps() {
    if (errorText)
      return { icon: "alert", tone: "danger", title: t("money.link.failedTitle"), text: errorText };
    if (isDone)
      return {
        icon: "checkmark",
        tone: "success",
        title: t("money.link.doneTitle"),
        text: t("money.link.doneText", { count: accountCount }),
      };
    return { icon: "link", title: t("money.link.activeTitle"), text: t("money.link.activeText") };
  }

  const footer = (isDone || errorText) && (
    <>
      {isDone ? (
        <Button label={t("money.link.viewAccounts")} onPress={() => navigation.popTo("Accounts")} />
      ) : (
        <Button label={t("common.retry")} onPress={retryLink} />
      )}
      <Button
        variant="tinted"
        label={t(isDone ? "money.link.addAnother" : "money.link.chooseAnother")}
        onPress={() => navigation.replace("ConnectBank")}
      />
    </>
  );

  return (
    <Screen title={route.params.institutionName} footer={footer}>
      <QuestionHeading {...getHeadingProps()} />
      <LinkProgress stage={stage} hasFailed={Boolean(errorText)} />
    </Screen>
  );
}
