export const TEST_PASSWORD = "Bideworth2Go";

export const TEST_LOGINS = {
  member: {
    email: "alex@example.com",
    displayName: "Alex Morgan",
    description: "Five currencies and three years of travel",
  },
  partner: {
    email: "sam@example.com",
    displayName: "Sam Rivera",
    description: "Shares accounts with Alex",
  },
  newcomer: { email: "new@example.com", description: "Onboarded, with nothing added" },
};
