import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Card from "../ui/Card";
import StateMessage from "../ui/StateMessage";
import AddMoneyRows from "./AddMoneyRows";

export default function NoAccountsMessage({ partner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (partner)
    return (
      <StateMessage
        icon="people"
        tone="info"
        title={t("home.noSharedAccounts", { name: partner.name })}
      />
    );

  return (
    <>
      <Card isGroup>
        <StateMessage
          icon="wallet"
          title={t("money.empty.title")}
          text={t("money.empty.text")}
          button={{
            label: t("money.empty.connect"),
            onPress: () => navigation.navigate("ConnectBank"),
          }}
        />
      </Card>
      <AddMoneyRows omittedRouteName="ConnectBank" onSelect={navigation.navigate} />
    </>
  );
}
