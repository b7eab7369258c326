import { addDocumentRoutes } from "./documentController.js";

export const VAULT_CONTROLLERS = { public: [], member: [addDocumentRoutes] };
