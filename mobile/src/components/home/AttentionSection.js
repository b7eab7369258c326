import AdvisorInvites from "../advisor/AdvisorInvites";
import SyncDelayNotice from "../money/SyncDelayNotice";
import PriorityActions from "./PriorityActions";
import TaxCheckupCard from "./TaxCheckupCard";

function listActions({ priorityActions, flaggedChargeCount }, partnerInvites) {
  const chargeAction = { type: "flagged_charges", id: "all", count: flaggedChargeCount };
  return [
    ...priorityActions,
    ...(flaggedChargeCount > 0 ? [chargeAction] : []),
    ...partnerInvites.map((share) => ({ type: "partner_invite", id: share.id, share })),
  ];
}

/** Everything on Home that needs the member. A partner's view has none of it. */
export default function AttentionSection({ home, partnerInvites }) {
  return (
    <>
      <TaxCheckupCard taxCheckup={home.taxCheckup} />
      <AdvisorInvites invites={home.advisorInvites} />
      <PriorityActions actions={listActions(home, partnerInvites)} />
      {home.delayedConnections.map((connection) => (
        <SyncDelayNotice key={connection.id} connection={connection} />
      ))}
    </>
  );
}
