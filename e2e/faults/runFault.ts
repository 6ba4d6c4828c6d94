import { setTimeout } from 'node:timers/promises';

import type { Deployment } from './deployment';
import type { Exchange } from './faultProxy';
import type { ScheduledFault } from './faults';
import type { School } from './school';

export interface FaultReport extends ScheduledFault {
  /** The requests that were in flight when the fault started. */
  inFlight: Exchange[];
  /** Those, and the requests that arrived before the fault ended. */
  exchanges: Exchange[];
}

/** Waits for the trigger request, injects the fault, and resolves once the fault has ended. */
export async function runFault(
  scheduled: ScheduledFault,
  deployment: Deployment,
  school: School,
): Promise<FaultReport> {
  const { fault, target, skippedCount, delayMs } = scheduled;
  const trigger = await deployment.proxy.waitForRequest(target, skippedCount);
  if (delayMs > 0) await setTimeout(delayMs);
  const inFlight = deployment.proxy.listInFlight();
  const startIndex = deployment.proxy.exchanges.length;
  await fault.inject({ deployment, school, trigger });
  const exchanges = [...inFlight, ...deployment.proxy.exchanges.slice(startIndex)];
  return { ...scheduled, inFlight, exchanges };
}

/** Counts, for each fault and target, the requests in flight that ended with the fault's outcome. */
export function countHits(reports: FaultReport[]): Record<string, number> {
  const hitCounts: Record<string, number> = {};
  for (const { fault, target, inFlight } of reports) {
    const hits = inFlight.filter(
      ({ kind, outcome }) => kind === target && outcome === fault.outcome,
    );
    const label = `${fault.name}: ${target}`;
    hitCounts[label] = (hitCounts[label] ?? 0) + hits.length;
  }
  return hitCounts;
}
