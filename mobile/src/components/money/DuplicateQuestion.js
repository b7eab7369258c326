import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useDuplicateQuestion from "../../hooks/money/useDuplicateQuestion";
import Card from "../ui/Card";
import Money from "../ui/Money";
import Notice from "../ui/Notice";
import Text from "../ui/Text";
import { ACCOUNT_TILES, describeAccountSource } from "./accountAppearance";
import AnswerButtons from "./AnswerButtons";
import LedgerRow from "./LedgerRow";

export default function DuplicateQuestion({ duplicate }) {
  const { t } = useTranslation();
  const { account, keptAccount, partnerNames } = duplicate;
  const { mergeAction, keepBothAction } = useDuplicateQuestion(duplicate);
  return (
    <Card>
      <Text role="heading" variant="strong">
        {t("money.duplicate.question")}
      </Text>
      <View>
        {[keptAccount, account].map((item) => (
          <LedgerRow
            key={item.id}
            {...ACCOUNT_TILES[item.type]}
            title={item.name}
            detail={describeAccountSource(t, item)}
            trailing={<Money amount={item.balance} currency={item.currency} />}
          />
        ))}
      </View>
      <Text variant="detail">{t("money.duplicate.text")}</Text>
      {partnerNames.length > 0 && (
        <Notice
          tone="warning"
          icon="people"
          text={t("money.duplicate.sharingText", { names: partnerNames.join(", ") })}
        />
      )}
      <AnswerButtons
        answers={[
          { label: t("money.duplicate.merge"), action: mergeAction },
          { label: t("money.duplicate.different"), action: keepBothAction, variant: "tinted" },
        ]}
      />
    </Card>
  );
}
