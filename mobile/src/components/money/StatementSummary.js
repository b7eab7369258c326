import { useTranslation } from "react-i18next";
import useMoneyFormatter from "../../hooks/useMoneyFormatter";
import { formatDateRange } from "../../utils/dates";
import Card from "../ui/Card";
import Inline from "../ui/Inline";
import Money from "../ui/Money";
import Notice from "../ui/Notice";
import Pill from "../ui/Pill";
import Row from "../ui/Row";
import Text from "../ui/Text";

function BalanceLine({ label, amount, currency }) {
  const { t } = useTranslation();
  return (
    <Inline isSpread>
      <Text color="textSecondary">{label}</Text>
      {amount ? (
        <Money variant="headerTitle" amount={amount} currency={currency} />
      ) : (
        <Text color="textSecondary">{t("statements.preview.noBalance")}</Text>
      )}
    </Inline>
  );
}

/** What importing one account of a file will do: its period, counts and balance. */
export default function StatementSummary({ account, fileName }) {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const { currency, firstDate, lastDate, closingBalance, knownCount } = account;
  return (
    <>
      <Card>
        <Row
          icon="calendar"
          tone="secondary"
          title={
            firstDate ? formatDateRange(firstDate, lastDate) : t("statements.preview.noPeriod")
          }
          detail={fileName}
        />
        <Inline>
          <Pill
            tone="success"
            label={t("statements.preview.added", { count: account.addedCount })}
          />
          {knownCount > 0 && <Pill label={t("statements.preview.known", { count: knownCount })} />}
          {!account.accountId && <Pill tone="secondary" label={t("statements.account.new")} />}
        </Inline>
        <BalanceLine
          label={t("statements.preview.closingBalance")}
          amount={closingBalance}
          currency={currency}
        />
        {!(closingBalance && account.updatesBalance) && (
          <BalanceLine
            label={t("statements.preview.accountBalance")}
            amount={account.accountBalance}
            currency={currency}
          />
        )}
      </Card>
      {account.hasBalanceMismatch && (
        <Notice
          tone="warning"
          icon="warning"
          title={t("statements.preview.mismatch.title")}
          text={t("statements.preview.mismatch.text", {
            calculated: formatMoney(account.calculatedBalance, currency),
            closing: formatMoney(closingBalance, currency),
          })}
        />
      )}
      {!account.updatesBalance && (
        <Notice
          title={t("statements.preview.keptBalance.title")}
          text={t(`statements.preview.keptBalance.${closingBalance ? "older" : "missing"}`)}
        />
      )}
    </>
  );
}
