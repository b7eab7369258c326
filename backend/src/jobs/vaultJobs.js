import { deleteUnreferencedBytes } from "../services/vault/fileService.js";

export const VAULT_JOBS = [{ name: "delete_unreferenced_bytes", run: deleteUnreferencedBytes }];
