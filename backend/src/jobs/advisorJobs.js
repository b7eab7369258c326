import {
  deleteExpiredInvites,
  DELIVER_INVITE_JOB,
  deliverInvite,
} from "../services/advisor/inviteService.js";

export const ADVISOR_JOBS = [
  { name: DELIVER_INVITE_JOB, run: deliverInvite },
  { name: "delete_expired_advisor_invites", schedule: "20 * * * *", run: deleteExpiredInvites },
];
