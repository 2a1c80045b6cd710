import type { Instant } from '../../rules/dates';
import type { GlobalStore } from '../../store/stores';
import { tokenCutoff } from './security';

export async function purgeExpiredSignIns(global: GlobalStore, now: Instant): Promise<void> {
  for (const table of [global.signInCodes, global.signInTries, global.signInPasses]) {
    await table.remove({ expiresAt: { lte: now } });
  }
  await global.tokens.remove({ lastUsedAt: { lt: tokenCutoff(now) } });
}
