import { SETTINGS } from "./settings.js";
import { SetupError } from "./SetupError.js";

/** Reads configKeys from environment. Throws one SetupError that names every unusable variable. */
export function readConfig(environment, configKeys = Object.keys(SETTINGS)) {
  const config = {};
  const problems = [];
  for (const configKey of configKeys) {
    const [variableName, schema] = SETTINGS[configKey];
    const value = environment[variableName]?.trim() || undefined;
    const result = schema.safeParse(value);
    if (result.success) config[configKey] = result.data;
    else if (value === undefined) problems.push(`${variableName} is not set`);
    else problems.push(`${variableName} is invalid: ${result.error.issues[0].message}`);
  }
  if (config.billingCheckoutUrl && !config.billingSecret)
    problems.push("BILLING_CHECKOUT_URL requires BILLING_SECRET");
  if (problems.length > 0) throw new SetupError(problems.join("\n"));
  return config;
}
