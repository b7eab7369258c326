import {
  deleteExpiredInvites,
  SEND_INVITE_EMAIL_JOB,
  sendInviteEmail,
} from "../services/advisor/inviteService.js";

export const ADVISOR_JOBS = [
  { name: SEND_INVITE_EMAIL_JOB, run: sendInviteEmail },
  { name: "delete_expired_advisor_invites", schedule: "20 * * * *", run: deleteExpiredInvites },
];
