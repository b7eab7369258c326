import { useTranslation } from "react-i18next";
import { saveTransactionReview } from "../../services/transactionService";
import { showSuccessToast } from "../../utils/toasts";
import useAction from "../useAction";

export default function useChargeReview(transactionId) {
  const { t } = useTranslation();

  async function disownCharge() {
    await saveTransactionReview(transactionId, "not_me");
    showSuccessToast(t("money.flags.notMeAdded"));
  }

  return {
    knownAction: useAction(() => saveTransactionReview(transactionId, "known")),
    notMeAction: useAction(disownCharge),
  };
}
