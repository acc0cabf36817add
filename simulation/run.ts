/** `npm run simulate -- [seed count] [first seed]` */
import { createTestOrganisation } from '@/dev/testing/testOrganisation';
import { startTestServer } from '@/dev/testing/testServer';

import { simulate } from './simulate';

const CONCURRENT_PHONE_COUNT = 6;

async function main(): Promise<void> {
  const [seedCount = 1000, firstSeed = 1] = process.argv.slice(2).map(Number);
  const seeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index);
  const server = await startTestServer({ apiWorkerCount: 3 });
  let recordCount = 0;
  let failureCount = 0;

  async function runRemainingSeeds(): Promise<void> {
    const organisation = await createTestOrganisation(server.apiUrl);
    for (let seed = seeds.shift(); seed !== undefined; seed = seeds.shift()) {
      try {
        const submittedCount = await simulate(organisation, seed);
        recordCount += submittedCount;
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
  console.log(`${seedCount} seeds, ${recordCount} records, ${failureCount} failed seeds`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

void main();
