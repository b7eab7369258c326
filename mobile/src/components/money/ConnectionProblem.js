import Card from "../ui/Card";
import ReconnectRow from "./ReconnectRow";
import SyncDelayNotice from "./SyncDelayNotice";

export default function ConnectionProblem({ connection }) {
  if (connection.status === "needs_reconnect" || connection.isExpiring) {
    return (
      <Card isGroup>
        <ReconnectRow connection={connection} />
      </Card>
    );
  }
  return connection.problemCode ? <SyncDelayNotice connection={connection} /> : null;
}
