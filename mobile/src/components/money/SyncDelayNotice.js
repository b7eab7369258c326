import { useTranslation } from "react-i18next";
import { formatInstant } from "../../utils/dates";
import Notice from "../ui/Notice";

/** Says how old a bank's data is after a failed sync, and that no reconnection is needed. */
export default function SyncDelayNotice({
  connection: { institutionName, lastSyncAt, problemCode },
}) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="time"
      title={t("money.bank.delayedTitle", { institutionName, time: formatInstant(lastSyncAt) })}
      text={t([`money.bank.problems.${problemCode}`, "money.bank.problems.bank_unavailable"])}
    />
  );
}
