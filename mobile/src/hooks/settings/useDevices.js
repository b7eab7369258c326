import { useState } from "react";
import {
  revokeOtherSessions,
  revokeSession,
  SESSIONS_RESOURCE,
} from "../../services/securityService";
import useAction from "../useAction";
import useDisclosure from "../useDisclosure";
import useResource from "../useResource";

/** selectedSession is the session that the question is about, or null for all other sessions. */
export default function useDevices() {
  const [selectedSession, setSelectedSession] = useState(null);
  const confirmDisclosure = useDisclosure();

  function askToRevoke(session) {
    setSelectedSession(session);
    confirmDisclosure.onOpen();
  }

  return {
    resource: useResource(SESSIONS_RESOURCE),
    selectedSession,
    askToRevoke,
    confirmDisclosure,
    revokeAction: useAction(() =>
      selectedSession ? revokeSession(selectedSession.id) : revokeOtherSessions(),
    ),
  };
}
