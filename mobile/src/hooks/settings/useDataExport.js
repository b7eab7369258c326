import { shareDataExport } from "../../services/profileService";
import useAction from "../useAction";

export default function useDataExport() {
  return useAction(shareDataExport, { hasInlineError: true });
}
