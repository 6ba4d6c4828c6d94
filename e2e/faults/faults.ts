import { setTimeout } from 'node:timers/promises';

import fc from 'fast-check';

import type { Deployment } from './deployment';
import type { Exchange, Outcome, RequestKind } from './faultProxy';
import type { ShutdownMode } from './postgresCluster';
import { listDevices, type School } from './school';

const OUTAGE_MS = 700;
// From a request's arrival, so that faults also meet the later steps of its handling.
const DELAYS_MS = [0, 15, 60];
// A batch has at least six chunks.
const MAX_SKIPPED_COUNTS = { message: 200, chunk: 4 };

interface FaultContext {
  deployment: Deployment;
  school: School;
  /** The request that triggered the fault. */
  trigger: Exchange;
}

interface Fault {
  name: string;
  targets: RequestKind[];
  /** How a request in flight ends when the fault hits it. */
  outcome: Outcome;
  /** Starts the fault synchronously, and resolves once it has ended. */
  inject(context: FaultContext): Promise<void>;
}

export interface ScheduledFault {
  fault: Fault;
  target: RequestKind;
  skippedCount: number;
  delayMs: number;
}

function createDatabaseRestart(mode: ShutdownMode): Fault {
  return {
    name: `PostgreSQL ${mode} shutdown`,
    targets: ['message', 'chunk'],
    outcome: 503,
    async inject({ deployment: { cluster } }) {
      await cluster.stop(mode);
      await setTimeout(OUTAGE_MS);
      await cluster.start();
    },
  };
}

const FAULTS: Fault[] = [
  createDatabaseRestart('fast'),
  createDatabaseRestart('immediate'),
  {
    name: 'server SIGKILL',
    targets: ['message', 'chunk'],
    outcome: 'connectionLost',
    async inject({ trigger: { instance } }) {
      await instance.kill();
      await instance.start();
    },
  },
  {
    name: 'response dropped after commit',
    targets: ['message', 'chunk'],
    outcome: 'responseDropped',
    async inject({ deployment: { proxy } }) {
      for (const exchange of proxy.listInFlight()) exchange.responseAction = 'drop';
    },
  },
  {
    name: 'storage failure',
    targets: ['chunk'],
    outcome: 500,
    async inject({ deployment: { storage } }) {
      storage.detach();
      await setTimeout(OUTAGE_MS);
      storage.attach();
    },
  },
  {
    name: 'app restart',
    targets: ['message', 'chunk'],
    outcome: 'clientAborted',
    async inject({ deployment: { proxy }, school }) {
      for (const exchange of proxy.listInFlight()) exchange.responseAction = 'withhold';
      const devices = listDevices(school);
      await Promise.all(devices.map((device) => device.stop()));
      await Promise.all(devices.map((device) => device.start()));
    },
  },
];

/** Every fault, on each of its targets, at each delay. `seed` selects the order and the triggers. */
export function createSchedule(seed: number): ScheduledFault[] {
  const entries = FAULTS.flatMap((fault) =>
    fault.targets.flatMap((target) =>
      DELAYS_MS.map((delayMs) =>
        fc.nat(MAX_SKIPPED_COUNTS[target]).map((skippedCount) => {
          return { fault, target, skippedCount, delayMs };
        }),
      ),
    ),
  );
  const schedules = fc
    .tuple(...entries)
    .chain((schedule) => fc.shuffledSubarray(schedule, { minLength: schedule.length }));
  return fc.sample(schedules, { seed, numRuns: 1, unbiased: true })[0];
}
