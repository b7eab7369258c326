import { z } from "zod";

const ENCRYPTION_KEY_BYTES = 32;
const MIN_BILLING_SECRET_LENGTH = 32;

const httpUrlSchema = z.url({ protocol: /^https?$/ });

const encryptionKeySchema = z
  .base64()
  .transform((text) => Buffer.from(text, "base64"))
  .refine(
    (key) => key.length === ENCRYPTION_KEY_BYTES,
    `Expected ${ENCRYPTION_KEY_BYTES} bytes in base64`,
  );

const fingerprintsSchema = z
  .string()
  .transform((text) => text.toUpperCase().split(/\s*,\s*/))
  .pipe(
    z.array(
      z
        .string()
        .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, "Expected SHA-256 fingerprints such as AB:CD:…"),
    ),
  );

/** Maps each config key to its environment variable and schema. */
export const SETTINGS = {
  databaseUrl: [
    "DATABASE_URL",
    z.string().regex(/^postgres(ql)?:\/\//, "Expected a postgres:// URL"),
  ],
  publicUrl: ["PUBLIC_URL", httpUrlSchema.transform((url) => url.replace(/\/$/, ""))],
  smtpUrl: ["SMTP_URL", z.url({ protocol: /^smtps?$/ })],
  mailFrom: ["MAIL_FROM", z.string().includes("@")],
  supportEmail: ["SUPPORT_EMAIL", z.email()],
  encryptionKey: ["ENCRYPTION_KEY", encryptionKeySchema],
  fileStorageDirectory: ["FILE_STORAGE_DIRECTORY", z.string()],
  host: ["HOST", z.string().default("127.0.0.1")],
  port: ["PORT", z.coerce.number().int().min(0).max(65535).default(4000)],
  trustedProxyCount: ["TRUSTED_PROXY_COUNT", z.coerce.number().int().min(0).default(0)],
  logLevel: ["LOG_LEVEL", z.enum(["debug", "info", "warn", "error", "silent"]).default("info")],
  exchangeRatesUrl: [
    "EXCHANGE_RATES_URL",
    httpUrlSchema.default("https://www.ecb.europa.eu/stats/eurofxref/eurofxref-daily.xml"),
  ],
  billingCheckoutUrl: ["BILLING_CHECKOUT_URL", httpUrlSchema.optional()],
  billingSecret: ["BILLING_SECRET", z.string().min(MIN_BILLING_SECRET_LENGTH).optional()],
  appleAppId: [
    "APPLE_APP_ID",
    z
      .string()
      .regex(/^[A-Z0-9]{10}\.\S+$/, "Expected <team id>.<bundle identifier>")
      .optional(),
  ],
  androidPackageName: ["ANDROID_PACKAGE_NAME", z.string().default("app.bideworth")],
  androidCertificateFingerprints: [
    "ANDROID_CERTIFICATE_FINGERPRINTS",
    fingerprintsSchema.optional(),
  ],
  bankInstitutionsFile: ["BANK_INSTITUTIONS_FILE", z.string().optional()],
  languageModelUrl: ["LANGUAGE_MODEL_URL", httpUrlSchema.optional()],
  languageModelName: ["LANGUAGE_MODEL_NAME", z.string().optional()],
  languageModelApiKey: ["LANGUAGE_MODEL_API_KEY", z.string().optional()],
  transcriptionUrl: ["TRANSCRIPTION_URL", httpUrlSchema.optional()],
  transcriptionModelName: ["TRANSCRIPTION_MODEL_NAME", z.string().optional()],
  transcriptionApiKey: ["TRANSCRIPTION_API_KEY", z.string().optional()],
};
