import { useState } from "react";
import { NET_WORTH_RESOURCE } from "../../services/accountService";
import useMoneyResource from "./useMoneyResource";
import useMoneyScope from "./useMoneyScope";

export default function useNetWorthReport(scopeParams) {
  const scope = useMoneyScope(scopeParams);
  const [range, setRange] = useState("quarter");
  return {
    scope,
    range,
    setRange,
    resource: useMoneyResource(NET_WORTH_RESOURCE, scope, { range }),
  };
}
