import { migrate } from '../../app/db/migrate';
import { openPostgres } from '../../app/db/postgres';
import { createDatabase, MIGRATED, startCluster } from './postgres';

/** Starts the one cluster that the API suite shares. */
export default async function setUp() {
  const cluster = await startCluster();
  const db = openPostgres((await createDatabase(cluster.url, 'template0', MIGRATED)).url);
  await migrate(db)
    .finally(() => db.destroy())
    .catch(async (error) => {
      await cluster.remove();
      throw error;
    });
  process.env.TEST_POSTGRES_URL = cluster.url;
  return cluster.remove;
}
