import seedrandom from 'seedrandom';
import { enqueueWrite } from '@/offline/queue-actions';
import { flushQueue } from '@/offline/queue-sender';
import {
  enqueueExpense,
  listSyncStatuses,
  readServerLog,
  restartTransport,
  scriptFaults,
  startTransport,
  type Fault,
} from '../support/transport';

const WRITE_COUNT = 500;
const FAULT_KINDS: Fault['kind'][] = ['none', 'none', 'lose_request', 'lose_response', 'status', 'mutation_status'];

test.each(['seed 1', 'seed 2'])(
  '500 writes are applied exactly once and in order through faults and restarts (%s)',
  async (seed) => {
    const generateRandom = seedrandom(seed);
    const pickRandom = <Item>(items: Item[]) => items[Math.floor(generateRandom() * items.length)]!;
    const user = await startTransport();
    const faults = Array.from({ length: WRITE_COUNT }, () => ({
      path: '/sync',
      kind: pickRandom(FAULT_KINDS),
      status: 503,
      mutationIndex: pickRandom([0, 1, 2]),
    }));
    await scriptFaults(user, ...faults);
    const expectedMutationIds: string[] = [];
    const expectedNotesById = new Map<string, string>();

    for (let index = 0; index < WRITE_COUNT; index++) {
      const note = `write ${index}`;
      const isUpdate = index > 0 && generateRandom() < 0.4;
      const { mutation } = await (isUpdate
        ? enqueueWrite(
            user.companyId,
            { type: 'expense.update', recordId: pickRandom([...expectedNotesById.keys()]), payload: { note } },
            note,
          )
        : enqueueExpense(user, { note }));
      expectedMutationIds.push(mutation.id);
      expectedNotesById.set(mutation.recordId, note);

      const nextStep = generateRandom();
      if (nextStep < 0.3) await flushQueue();
      if (nextStep > 0.92) {
        // The app is killed while a request is in flight.
        void flushQueue();
        await new Promise(setImmediate);
        await restartTransport();
      }
    }
    await scriptFaults(user);
    await flushQueue();

    const log = await readServerLog(user);
    const expenses: { id: string; note: string }[] = await user.listItems('expenses');
    expect(log.appliedIds).toEqual(expectedMutationIds);
    expect(new Map(expenses.map(({ id, note }) => [id, note]))).toEqual(expectedNotesById);
    expect(listSyncStatuses()).toEqual([]);
    expect(log.replayCount).toBeGreaterThan(0);
  },
);
