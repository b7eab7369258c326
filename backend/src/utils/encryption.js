// Stored format: a 12-byte nonce, a 16-byte authentication tag, then the AES-256-GCM ciphertext.
import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

const ALGORITHM = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function encryptBytes(key, plaintext) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  const ciphertextParts = [cipher.update(plaintext), cipher.final()];
  return Buffer.concat([nonce, cipher.getAuthTag(), ...ciphertextParts]);
}

export function decryptBytes(key, encrypted) {
  const decipher = createDecipheriv(ALGORITHM, key, encrypted.subarray(0, NONCE_BYTES), {
    authTagLength: TAG_BYTES,
  });
  decipher.setAuthTag(encrypted.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
  return Buffer.concat([
    decipher.update(encrypted.subarray(NONCE_BYTES + TAG_BYTES)),
    decipher.final(),
  ]);
}

export function encryptJson(key, value) {
  return encryptBytes(key, Buffer.from(JSON.stringify(value)));
}

export function decryptJson(key, encrypted) {
  return JSON.parse(decryptBytes(key, encrypted).toString());
}
