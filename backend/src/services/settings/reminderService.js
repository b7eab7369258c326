import { listCheckupAlerts, listReconnectAlerts } from "@bideworth/domain/alerts";
import { getUtcDate } from "@bideworth/domain/calendar";
import {
  listOnboardedUserIds,
  listUserIdsWithConnections,
} from "../../repositories/settings/reminderRepository.js";
import { getHome } from "../home/homeService.js";
import { listConnections } from "../money/connectionService.js";
import { getResidencyWarnings } from "../residency/residencyService.js";
import { sendStateAlerts } from "./alertService.js";

/** A failure for one user is logged and does not stop the others. The next run tries again. */
async function alertUsers(dependencies, { userIds, type, listCurrentAlerts }) {
  for (const userId of userIds) {
    try {
      const currentAlerts = await listCurrentAlerts(userId);
      await sendStateAlerts(dependencies, { userId, type, currentAlerts });
    } catch (error) {
      dependencies.logger.error({ error, userId, type }, "alert check failed");
    }
  }
}

export async function sendReconnectReminders(dependencies) {
  await alertUsers(dependencies, {
    userIds: await listUserIdsWithConnections(dependencies.database),
    type: "reconnect",
    listCurrentAlerts: async (userId) =>
      listReconnectAlerts(await listConnections(dependencies, { userId })),
  });
}

export async function sendLimitWarnings(dependencies) {
  const today = getUtcDate(dependencies.clock.getNow());
  await alertUsers(dependencies, {
    userIds: await listOnboardedUserIds(dependencies.database),
    type: "residency_limit",
    listCurrentAlerts: (userId) => getResidencyWarnings(dependencies, { userId, today }),
  });
}

export async function sendCheckupAlerts(dependencies) {
  const today = getUtcDate(dependencies.clock.getNow());
  await alertUsers(dependencies, {
    userIds: await listOnboardedUserIds(dependencies.database),
    type: "checkup",
    async listCurrentAlerts(userId) {
      const { taxCheckup } = await getHome(dependencies, { userId, today });
      return listCheckupAlerts(taxCheckup.issues);
    },
  });
}
