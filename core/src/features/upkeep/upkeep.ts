import type { Ports } from '../../ports';
import { DAY_MS, shiftInstant, type Instant } from '../../rules/dates';
import { limits } from '../../rules/limits';
import { everyTeamStore, globalStore } from '../../store/stores';
import { purgeExpiredSignIns } from '../accounts/upkeep';
import { purgeArchivedProjects } from './purgeProjects';

/** Deletes whatever has expired. Any number of instances may run it at once. */
export async function runUpkeep(ports: Ports): Promise<void> {
  const now = ports.clock.now().toISOString();
  const daysAgo = (days: number): Instant => shiftInstant(now, -days * DAY_MS);
  const global = globalStore(ports.engine);

  await purgeExpiredSignIns(global, now);
  await global.receipts.remove({ createdAt: { lt: daysAgo(limits.receiptDays) } });
  // An upload that no design took stays for as long as a repeat of it is answered with its address.
  await everyTeamStore(ports.engine).images.remove({
    projectId: null,
    createdAt: { lt: daysAgo(limits.receiptDays) },
  });
  await purgeArchivedProjects(ports, now, daysAgo(limits.archiveDays));
}
