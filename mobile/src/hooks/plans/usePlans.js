import { getPurchaseKind, getRequiredPlan, getSalesChannel } from "@bideworth/domain/plans";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PLANS_RESOURCE } from "../../services/planService";
import { getAdapters } from "../../utils/adapterRegistry";
import { showErrorToast, showSuccessToast } from "../../utils/toasts";
import useAction from "../useAction";
import useResource from "../useResource";

function getInitialSelection(subscription, feature) {
  const period = subscription?.period ?? "monthly";
  if (feature) return { plan: getRequiredPlan(feature), period };
  const hasPlan = subscription && subscription.plan !== "none";
  return { plan: hasPlan ? subscription.plan : "starter", period };
}

/** `feature`, when given, preselects the cheapest plan that includes it. */
export default function usePlans(feature) {
  const { t } = useTranslation();
  const { billing } = getAdapters();
  const resource = useResource(PLANS_RESOURCE);
  const [selectionChanges, setSelectionChanges] = useState({});
  const { plans, subscription, hasCheckout } = resource.data ?? {};
  const selection = { ...getInitialSelection(subscription, feature), ...selectionChanges };

  const purchaseAction = useAction(
    async () => {
      const purchased = await billing.purchase(selection.plan, selection.period);
      if (purchased?.status === "active")
        showSuccessToast(t("plans.purchased", { plan: t(`plans.names.${purchased.plan}`) }));
    },
    { hasInlineError: true },
  );

  const restoreAction = useAction(async () => {
    const { activePlan } = await billing.restore();
    if (activePlan === "none") showErrorToast({ code: "nothing_to_restore" });
    else showSuccessToast(t("plans.restored", { plan: t(`plans.names.${activePlan}`) }));
  });

  const portalAction = useAction(() => billing.openPortal());

  function changeSelection(changes) {
    purchaseAction.clearError();
    setSelectionChanges({ ...selectionChanges, ...changes });
  }

  return {
    resource,
    selection,
    selectedPrices: plans?.find(({ plan }) => plan === selection.plan).prices,
    selectPlan: (plan) => changeSelection({ plan }),
    selectPeriod: (period) => changeSelection({ period }),
    salesChannel: subscription && getSalesChannel(subscription, { hasCheckout }),
    purchaseKind: subscription && getPurchaseKind(subscription, selection),
    purchaseAction,
    restoreAction,
    openPortal: portalAction.runAction,
  };
}
