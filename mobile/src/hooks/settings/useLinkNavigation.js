import { useNavigationContainerRef } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useAppLockStore } from "../../stores/appLockStore";
import { clearPendingLink, useLinkStore } from "../../stores/linkStore";
import { useSessionStore } from "../../stores/sessionStore";
import { startIncomingLinks } from "../../sync/incomingLinks";

const MEMBER_DESTINATIONS = {
  residency: { name: "Tabs", params: { screen: "Residency" } },
  advisor: { name: "Tabs", params: { screen: "Advisor" } },
  accounts: { name: "Accounts" },
  transactions: { name: "Transactions" },
  checkup: { name: "TaxCheckup" },
  sharing: { name: "Sharing" },
  vault: { name: "Vault" },
  plans: { name: "Plans" },
};

/** Every other flow that e-mails a code is already showing its entry screen. */
function openCodeEntry(navigation) {
  const hasPendingSignup = navigation.getRootState().routeNames.includes("CodeEntry");
  if (hasPendingSignup) navigation.navigate("CodeEntry", undefined, { pop: true });
}

function openMemberScreen(navigation, { target, params }) {
  // A newer server can send an alert whose target this version does not have.
  const destination = MEMBER_DESTINATIONS[target] ?? { name: "Alerts" };
  navigation.navigate(destination.name, { ...destination.params, ...params }, { pop: true });
}

/** Opens the pending link once its screen is reachable. Returns props for NavigationContainer. */
export default function useLinkNavigation() {
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const pendingLink = useLinkStore((state) => state.pendingLink);
  const isLocked = useAppLockStore((state) => state.isLocked);
  const isMember = useSessionStore((state) => Boolean(state.user?.onboardingDone));

  useEffect(() => startIncomingLinks(), []);

  useEffect(() => {
    if (!isReady || isLocked || !pendingLink) return;
    if (pendingLink.target === "code") {
      clearPendingLink();
      openCodeEntry(navigation);
    } else if (isMember) {
      clearPendingLink();
      openMemberScreen(navigation, pendingLink);
    }
  }, [navigation, isReady, isLocked, pendingLink, isMember]);

  return { ref: navigation, onReady: () => setIsReady(true) };
}
