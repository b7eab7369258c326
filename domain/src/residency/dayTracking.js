// SLOT
export const DAY_EXEMPTIONS = ["transit", "exceptional", "visa_status"];
