import fc from 'fast-check';
import { readLog } from '../../src/db/repositories/log.repository';
import { createTestDatabase } from '../support/createTestDatabase';
import { logArbitrary } from '../support/logArbitrary';
import { sortLog } from '../support/logBuilders';

test('any valid log is read back unchanged from the database file', async () => {
  await fc.assert(
    fc.asyncProperty(logArbitrary, async log => {
      const original = await createTestDatabase({ log });

      const copy = await createTestDatabase({ bytes: original.exportFile() });

      expect(sortLog(await readLog(copy))).toEqual(sortLog(log));
    }),
    { seed: 1, numRuns: 50 },
  );
});
