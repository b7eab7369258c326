import {
  BILLING_PERIODS,
  getRequiredPlan,
  includesFeature,
  isBilledByWebsite,
  isCurrentPlan,
} from "@bideworth/domain/plans";
import { useTranslation } from "react-i18next";
import HiddenPricesNotice from "../../components/plans/HiddenPricesNotice";
import PlanCard from "../../components/plans/PlanCard";
import PurchaseFooter from "../../components/plans/PurchaseFooter";
import SubscriptionNotice from "../../components/plans/SubscriptionNotice";
import SupportRow from "../../components/settings/SupportRow";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import SectionTitle from "../../components/ui/SectionTitle";
import SegmentedControl from "../../components/ui/SegmentedControl";
import Text from "../../components/ui/Text";
import usePlans from "../../hooks/plans/usePlans";

export default function PlansScreen({ route }) {
  const { t } = useTranslation();
  const feature = route.params?.feature;
  const { resource, selection, selectedPrices, salesChannel, purchaseKind, ...actions } =
    usePlans(feature);
  const canPurchase = salesChannel === "checkout" && purchaseKind !== "current";
  const portalLinks = [{ label: t("plans.actions.manage"), onPress: actions.openPortal }];

  return (
    <Screen
      title={t("plans.title")}
      tipName="Plans"
      refreshable={resource}
      footer={
        canPurchase && (
          <PurchaseFooter
            selection={selection}
            prices={selectedPrices}
            purchaseKind={purchaseKind}
            purchaseAction={actions.purchaseAction}
          />
        )
      }
    >
      <ResourceView resource={resource}>
        {({ plans, subscription }) => (
          <>
            {feature && !includesFeature(subscription.activePlan, feature) && (
              <SectionTitle
                title={t(`plans.locked.${feature}.title`, {
                  plan: t(`plans.names.${getRequiredPlan(feature)}`),
                })}
              />
            )}
            <SubscriptionNotice
              subscription={subscription}
              links={salesChannel === "checkout" && isBilledByWebsite(subscription) && portalLinks}
            />
            {salesChannel === "support" && (
              <Card isGroup>
                <SupportRow title={t("plans.contactSupport")} />
              </Card>
            )}
            <HiddenPricesNotice />
            <SegmentedControl
              options={BILLING_PERIODS.map((value) => ({
                value,
                label: t(`plans.periods.${value}`),
              }))}
              value={selection.period}
              onChange={actions.selectPeriod}
            />
            {plans.map(({ plan, prices }) => (
              <PlanCard
                key={plan}
                plan={plan}
                prices={prices}
                period={selection.period}
                isCurrent={isCurrentPlan(subscription, { plan, period: selection.period })}
                isSelected={plan === selection.plan}
                onSelect={actions.selectPlan}
              />
            ))}
            <Text variant="detail" isCentered>
              {t("plans.terms.detail")}
            </Text>
            <Button
              variant="text"
              label={t("plans.restore")}
              isLoading={actions.restoreAction.isPending}
              onPress={actions.restoreAction.runAction}
            />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
