import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Card from "../ui/Card";
import LinkButton from "../ui/LinkButton";
import StateMessage from "../ui/StateMessage";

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
        <View>
          <LinkButton
            label={t("money.manual.open")}
            onPress={() => navigation.navigate("ManualAccount")}
          />
          <LinkButton
            label={t("money.accounts.addProperty")}
            onPress={() => navigation.navigate("Property")}
          />
        </View>
      </StateMessage>
    </Card>
  );
}
