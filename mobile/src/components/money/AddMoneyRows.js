import { useTranslation } from "react-i18next";
import Card from "../ui/Card";
import Row from "../ui/Row";

const OPTIONS = [
  { routeName: "ConnectBank", icon: "link", tone: "primary", textKey: "money.connect.title" },
  {
    routeName: "StatementImport",
    icon: "document-attach",
    tone: "info",
    textKey: "money.accounts.importStatement",
  },
  { routeName: "Property", icon: "home", tone: "success", textKey: "money.accounts.addProperty" },
  { routeName: "ManualAccount", icon: "create", tone: "secondary", textKey: "money.manual.open" },
];

export default function AddMoneyRows({ onSelect, omittedRouteName }) {
  const { t } = useTranslation();
  const options = OPTIONS.filter(({ routeName }) => routeName !== omittedRouteName);
  return (
    <Card isGroup>
      {options.map(({ routeName, textKey, ...tileProps }) => (
        <Row
          key={routeName}
          {...tileProps}
          title={t(textKey)}
          onPress={() => onSelect(routeName)}
        />
      ))}
    </Card>
  );
}
