export function createShareInviteEmail({ owner, url }) {
  return {
    subject: "You’re invited to view accounts in Bideworth",
    paragraphs: [
      `${owner.displayName} (${owner.email}) would like to share some accounts with you, to view only.`,
      "Log in or create an account with this e-mail address, then accept the invite under More, Partner sharing.",
      "If you don’t know them, you can ignore this e-mail.",
    ],
    action: { label: "Open the invite", url },
  };
}
