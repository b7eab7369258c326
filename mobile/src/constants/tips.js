/** With a route name, forms both the locale key of a tip and its dismissed-notice id. */
export const TIP_KEY_PREFIX = "help.tips.";
