import OpenAI from "openai";

/**
 * Returns a client for an operator's own server. The SDK's default host and its OPENAI_*
 * environment variables are never used.
 */
export function createModelClient({ baseUrl, apiKey }) {
  if (!baseUrl) throw new TypeError("baseUrl is required");
  return new OpenAI({
    baseURL: baseUrl,
    // The SDK requires a key. A null header stops it from being sent.
    apiKey: apiKey ?? "unused",
    defaultHeaders: apiKey ? {} : { Authorization: null },
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: "off",
  });
}
