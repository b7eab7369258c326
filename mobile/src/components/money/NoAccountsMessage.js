import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Card from "../ui/Card";
import LinkButton from "../ui/LinkButton";
import StateMessage from "../ui/StateMessage";

export default function NoAccountsMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isGroup>
      <StateMessage
        icon="wallet"
        title={t("money.empty.title")}
        text={t("money.empty.text")}
        button={{
          label: t("money.empty.connect"),
          onPress: () => navigation.navigate("ConnectBank"),
        }}
      >
        <LinkButton
          label={t("money.manual.open")}
          onPress={() => navigation.navigate("ManualAccount")}
        />
      </StateMessage>
    </Card>
  );
}
