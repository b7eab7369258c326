import { explainResidencyRule, explainSchengenRule } from "@bideworth/domain/residency";
import { getAdapters } from "../../utils/adapterRegistry";
import useAction from "../useAction";

/** Explains countryCode's rule, or the Schengen rule when isSchengen is set. */
export default function useRuleExplanation({ countryCode, isSchengen = false }) {
  const openAction = useAction((url) => getAdapters().browser.openUrl(url));
  return {
    explanation: isSchengen ? explainSchengenRule() : explainResidencyRule(countryCode),
    openSource: openAction.runAction,
  };
}
