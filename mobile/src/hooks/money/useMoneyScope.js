import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import {
  clearOwnerFilter,
  selectOwnerFilter,
  useMoneyScopeStore,
} from "../../stores/moneyScopeStore";
import useCurrentUser from "../useCurrentUser";

function getFirstName(name) {
  return name?.split(" ")[0];
}

function createScope(t, { partner, displayName, ownerFilter }) {
  const ownerName = partner ? partner.name : displayName;
  const hasSameFirstName = getFirstName(partner?.name) === getFirstName(displayName);
  const getShortName = (name) => (hasSameFirstName ? name : getFirstName(name));

  /** In a partner's view, their "Mine" and "Partner" tags show as names. */
  function getOwnerLabel(owner) {
    const name = partner && { me: partner.name, partner: displayName }[owner];
    return name ? getShortName(name) : t(`money.owners.${owner}`);
  }

  return {
    partner,
    ownerId: partner?.id,
    routeParams: { ownerId: partner?.id, keepsOwnerFilter: true },
    title: ownerName
      ? t("home.namedMoney", { name: getShortName(ownerName) })
      : t("home.yourMoney"),
    ownerFilter,
    selectOwnerFilter,
    getOwnerLabel,
  };
}

/**
 * Returns whose money a screen shows. Money screens pass `routeParams` to one another. A screen that
 * is opened without them, as from an alert, shows the member's own money and clears the owner
 * filter. A partner's screen closes when their share ends.
 */
export default function useMoneyScope({ ownerId, keepsOwnerFilter = false } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useCurrentUser();
  const { partner: chosenPartner, ownerFilter } = useMoneyScopeStore();
  const partner = chosenPartner?.id === ownerId ? chosenPartner : null;

  const hasShareEnded = Boolean(ownerId) && !partner;
  useEffect(() => {
    if (hasShareEnded) navigation.popTo("Tabs");
  }, [hasShareEnded, navigation]);

  useEffect(() => {
    if (!keepsOwnerFilter) clearOwnerFilter();
  }, [keepsOwnerFilter]);

  return useMemo(
    () => createScope(t, { partner, displayName, ownerFilter }),
    [t, partner, displayName, ownerFilter],
  );
}
