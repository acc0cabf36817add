/** `npm run simulate -- [seed count] [first seed]` */
import { startTestServer } from '@/dev/testing/testServer';

import { createSimulatedOrganisation } from './roster';
import { simulate } from './simulate';

const CONCURRENT_PHONE_COUNT = 6;

async function main(): Promise<void> {
  const [seedCount = 1000, firstSeed = 1] = process.argv.slice(2).map(Number);
  const seeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index);
  const server = await startTestServer({ apiWorkerCount: 3 });
  const countsByKind: Record<string, number> = {};
  let failureCount = 0;

  async function runRemainingSeeds(): Promise<void> {
    const organisation = await createSimulatedOrganisation(server.apiUrl);
    for (let seed = seeds.shift(); seed !== undefined; seed = seeds.shift()) {
      try {
        for (const kind of await simulate(organisation, seed)) {
          countsByKind[kind] = (countsByKind[kind] ?? 0) + 1;
        }
      } catch (error) {
        failureCount += 1;
        console.error(`seed=${seed}`, error);
      }
      if (seed % 100 === 0) console.log(`Finished seed ${seed}`);
    }
  }

  try {
    await Promise.all(Array.from({ length: CONCURRENT_PHONE_COUNT }, runRemainingSeeds));
  } finally {
    await server.stop();
  }
  const recordCount = Object.values(countsByKind).reduce((total, count) => total + count, 0);
  console.table(countsByKind);
  console.log(`${seedCount} seeds, ${recordCount} records, ${failureCount} failed seeds`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

void main();
