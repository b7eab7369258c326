export const TEST_PASSWORD = "Bideworth2Go";

export const TEST_LOGINS = {
  member: {
    email: "alex@example.com",
    displayName: "Alex Morgan",
    plan: "expert",
    description: "Expert plan, five currencies and three years of travel",
  },
  partner: {
    email: "sam@example.com",
    displayName: "Sam Rivera",
    plan: "advanced",
    description: "Advanced plan, shares accounts with Alex",
  },
  starter: { email: "starter@example.com", plan: "starter", description: "Starter plan" },
  newcomer: { email: "new@example.com", description: "On the trial, with nothing added" },
  expired: { email: "expired@example.com", plan: "none", description: "No plan" },
};
