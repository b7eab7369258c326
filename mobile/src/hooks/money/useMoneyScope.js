import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { selectOwnerFilter, useMoneyScopeStore } from "../../stores/moneyScopeStore";
import useCurrentUser from "../useCurrentUser";

function getFirstName(name) {
  return name.split(" ")[0];
}

/**
 * Returns whose money a screen shows. It is a partner's only while ownerId is the one chosen under
 * Showing, so a screen opened from an alert shows the member's own. A partner's screen closes when
 * their share ends.
 */
export default function useMoneyScope(ownerId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { partner: chosenPartner, ownerFilter } = useMoneyScopeStore();
  const partner = chosenPartner?.id === ownerId ? chosenPartner : null;
  const ownerName = partner ? partner.name : user.displayName;

  const hasShareEnded = Boolean(ownerId) && !partner;
  useEffect(() => {
    if (hasShareEnded) navigation.popTo("Tabs");
  }, [hasShareEnded, navigation]);

  /** In a partner's view, their "Mine" and "Partner" tags show as names. */
  function getOwnerLabel(owner) {
    const name = partner && { me: partner.name, partner: user.displayName }[owner];
    return name ? getFirstName(name) : t(`money.owners.${owner}`);
  }

  return {
    partner,
    ownerId: partner?.id,
    title: ownerName
      ? t("home.namedMoney", { name: getFirstName(ownerName) })
      : t("home.yourMoney"),
    ownerFilter,
    selectOwnerFilter,
    getOwnerLabel,
  };
}
