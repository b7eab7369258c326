import DocumentScreen from "../../screens/vault/DocumentScreen";
import VaultScreen from "../../screens/vault/VaultScreen";

export const VAULT_ROUTES = { Document: DocumentScreen, Vault: VaultScreen };
