import { useNavigation } from "@react-navigation/native";
import { getAdapters } from "../../utils/adapterRegistry";
import { showErrorToast } from "../../utils/toasts";

/** Returns a function that opens an answer's link: `{ screen, params }` or `{ url }`. */
export default function useAnswerLink() {
  const navigation = useNavigation();
  return function openLink({ screen, params, url }) {
    if (url) getAdapters().browser.openUrl(url).catch(showErrorToast);
    else navigation.navigate(screen, params);
  };
}
