import { STATEMENT_IMPORTS_RESOURCE } from "../../services/statementService";
import useResource from "../useResource";

export default function useStatementHistory() {
  return useResource(STATEMENT_IMPORTS_RESOURCE);
}
