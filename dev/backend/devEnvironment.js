import path from "node:path";

/** Returns process.env over the development defaults. DEV_HOST opens the server to a phone. */
export function getDevEnvironment() {
  const host = process.env.DEV_HOST ?? "127.0.0.1";
  const port = process.env.PORT ?? "4000";
  return {
    DATABASE_URL: "postgres://postgres@127.0.0.1:5432/bideworth_dev",
    PUBLIC_URL: `http://${host}:${port}`,
    MAIL_FROM: "Bideworth <hello@bideworth.example>",
    SUPPORT_EMAIL: "support@bideworth.example",
    ENCRYPTION_KEY: Buffer.alloc(32, "development").toString("base64"),
    FILE_STORAGE_DIRECTORY: path.join(import.meta.dirname, "../../.data/files"),
    LOG_LEVEL: "warn",
    ...process.env,
    HOST: host,
    PORT: port,
  };
}
