import { useTranslation } from "react-i18next";
import { requestMerge, saveDistinctAccounts } from "../../services/accountService";
import { showSuccessToast } from "../../utils/toasts";
import useAction from "../useAction";

export default function useDuplicateQuestion({ account, keptAccount, partnerNames }) {
  const { t } = useTranslation();
  const accountIds = { accountId: account.id, keptAccountId: keptAccount.id };

  async function mergeAccounts() {
    await requestMerge({ ...accountIds, allowsWiderSharing: partnerNames.length > 0 });
    showSuccessToast(t("money.duplicate.merged"));
  }

  return {
    mergeAction: useAction(mergeAccounts),
    keepBothAction: useAction(() => saveDistinctAccounts(accountIds)),
  };
}
