import { useTranslation } from "react-i18next";
import AccountsSection from "../../components/home/AccountsSection";
import AttentionSection from "../../components/home/AttentionSection";
import HomeHeader from "../../components/home/HomeHeader";
import NetWorthCard from "../../components/home/NetWorthCard";
import RateNotices from "../../components/home/RateNotices";
import OwnerFilter from "../../components/money/OwnerFilter";
import RecentTransactions from "../../components/money/RecentTransactions";
import PlanReminder from "../../components/plans/PlanReminder";
import HomeNotice from "../../components/settings/HomeNotice";
import Notice from "../../components/ui/Notice";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import Touchable from "../../components/ui/Touchable";
import useHome from "../../hooks/home/useHome";

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { scope, resource, refreshable, history, partnerInvites, partners, selectPartner } =
    useHome();
  const { partner, routeParams } = scope;

  return (
    <Screen
      header={<HomeHeader scope={scope} partners={partners} onSelectPartner={selectPartner} />}
      refreshable={refreshable}
    >
      <ResourceView resource={resource}>
        {(home) => (
          <>
            <Touchable
              accessibilityHint={t("home.netWorthHint")}
              onPress={() => navigation.navigate("NetWorth", routeParams)}
            >
              <NetWorthCard
                netWorth={home.netWorth}
                scope={scope}
                history={history}
                isDimmed={resource.isPlaceholder}
              />
            </Touchable>
            <RateNotices
              netWorth={home.netWorth}
              accounts={home.accounts}
              isReadOnly={Boolean(partner)}
            />
            {!partner && <PlanReminder />}
            {partner ? (
              <Notice icon="eye" title={t("home.viewOnly")} text={t("home.viewOnlyText")} />
            ) : (
              <AttentionSection home={home} partnerInvites={partnerInvites} />
            )}
            <AccountsSection home={home} scope={scope} isPlaceholder={resource.isPlaceholder} />
            {!partner && <HomeNotice />}
            <RecentTransactions transactions={home.recentTransactions} listParams={routeParams} />
          </>
        )}
      </ResourceView>
      {/* Offline, a filter may have no cached data, so it must stay changeable. */}
      {!resource.data && scope.ownerFilter && <OwnerFilter scope={scope} />}
    </Screen>
  );
}
