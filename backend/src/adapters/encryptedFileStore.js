import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { decryptBytes, encryptBytes } from "../utils/encryption.js";

/** Stores each file encrypted with encryptionKey. A fileKey is a UUID, never a user's file name. */
export function createEncryptedFileStore({ fileStorageDirectory, encryptionKey }) {
  const getFilePath = (fileKey) => path.join(fileStorageDirectory, fileKey);

  return {
    /** Resolves with fileKey once bytes are flushed to disk. */
    async writeFile(bytes, fileKey = randomUUID()) {
      await fs.mkdir(fileStorageDirectory, { recursive: true, mode: 0o700 });
      const encrypted = encryptBytes(encryptionKey, bytes);
      await fs.writeFile(getFilePath(fileKey), encrypted, { flag: "wx", mode: 0o600, flush: true });
      return fileKey;
    },
    readFile: async (fileKey) =>
      decryptBytes(encryptionKey, await fs.readFile(getFilePath(fileKey))),
    deleteFile: (fileKey) => fs.rm(getFilePath(fileKey), { force: true }),
  };
}
