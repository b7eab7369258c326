import TaskRow from "../advisor/TaskRow";
import UnreadMessagesRow from "../advisor/UnreadMessagesRow";
import DuplicateAccountsRow from "../money/DuplicateAccountsRow";
import FlaggedChargesRow from "../money/FlaggedChargesRow";
import NotMeRow from "../money/NotMeRow";
import ReconnectRow from "../money/ReconnectRow";
import LimitIssueRow from "../residency/LimitIssueRow";
import UnassignedDaysRow from "../residency/UnassignedDaysRow";
import ShareInviteRow from "../sharing/ShareInviteRow";
import Card from "../ui/Card";

const ROWS_BY_TYPE = {
  advisor_message: UnreadMessagesRow,
  duplicate_accounts: DuplicateAccountsRow,
  flagged_charges: FlaggedChargesRow,
  not_me: NotMeRow,
  partner_invite: ShareInviteRow,
  reconnect: ReconnectRow,
  residency_limit: LimitIssueRow,
  task: TaskRow,
  unassigned_days: UnassignedDaysRow,
};

/** Lists Tax Checkup issues or Priority Actions. Each row gets its item's fields as props. */
export default function AttentionList({ items }) {
  return (
    <Card isGroup>
      {items.map((item) => {
        const ItemRow = ROWS_BY_TYPE[item.type];
        // A newer server can send a type that this release does not know.
        return ItemRow && <ItemRow key={`${item.type}:${item.id}`} {...item} />;
      })}
    </Card>
  );
}
