import { syncConnection } from "../services/money/bankSyncService.js";
import { removeUnfinishedLinks } from "../services/money/connectionService.js";
import { refreshExchangeRates } from "../services/money/exchangeRateService.js";
import { enqueueDueSyncs, SYNC_CONNECTION_JOB } from "../services/money/syncSchedulingService.js";

export const MONEY_JOBS = [
  { name: "refresh_exchange_rates", schedule: "20 */3 * * *", run: refreshExchangeRates },
  { name: "enqueue_due_syncs", schedule: "*/5 * * * *", run: enqueueDueSyncs },
  { name: "remove_unfinished_links", schedule: "40 3 * * *", run: removeUnfinishedLinks },
  { name: SYNC_CONNECTION_JOB, run: syncConnection },
];
