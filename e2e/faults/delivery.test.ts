import { expect, test } from '@playwright/test';

import {
  expectAcknowledgementsStored,
  expectEachStoredOnceInOrder,
  expectOneItemPerUpload,
  expectRecipientCaughtUp,
  expectUploadsIntact,
  fetchStoredMessages,
} from './assertions';
import { Deployment } from './deployment';
import { createSchedule } from './faults';
import { countHits, type FaultReport, runFault } from './runFault';
import { createSchool, listDevices, type School } from './school';
import { Workload } from './workload';

const SEED = Number(process.env.FAULT_SEED ?? 1);

// All tests examine one run. After a failure, Playwright would otherwise repeat that run.
test.describe.configure({ mode: 'serial' });

let deployment: Deployment;
let school: School;
let workload: Workload;
const reports: FaultReport[] = [];

test.beforeAll(async () => {
  deployment = new Deployment(test.info().outputPath('server.log'));
  await deployment.start();
  school = await createSchool(deployment);
  workload = new Workload(school);
});

test.afterAll(async () => {
  if (school) await Promise.all(listDevices(school).map((device) => device.stop()));
  await deployment?.stop();
});

test(`empties every send queue under the faults of seed ${SEED}`, async () => {
  deployment.proxy.isLossy = true;
  for (const [index, scheduled] of createSchedule(SEED).entries()) {
    await test.step(`${scheduled.fault.name}: ${scheduled.target}`, async () => {
      const faultRun = runFault(scheduled, deployment, school);
      await workload.enqueueBatch(index);
      const [report] = await Promise.all([faultRun, workload.waitUntilSent()]);
      reports.push(report);
    });
  }
  deployment.proxy.isLossy = false;

  console.log({ messageCount: workload.messages.length, uploadCount: workload.uploads.length });
  expect(workload.messages.length).toBeGreaterThan(10_000);
  expect(workload.uploads.length).toBeGreaterThan(100);
});

test('stores each message once, in the order of its sender', async () => {
  expectEachStoredOnceInOrder(school, await fetchStoredMessages(school), workload.messages);
});

test('keeps each message as it was acknowledged', async () => {
  await expectAcknowledgementsStored(school, await fetchStoredMessages(school));
});

test('delivers each message to the recipient', async () => {
  await expectRecipientCaughtUp(school, await fetchStoredMessages(school));
});

test('serves the bytes of each upload unchanged', async () => {
  await expectUploadsIntact(school, workload.uploads);
});

test('creates one library item for each upload', async () => {
  await expectOneItemPerUpload(school, workload.uploads);
});

test('keeps both server processes running through every other fault', () => {
  expect(deployment.instances.map(({ crashCount }) => crashCount)).toEqual([0, 0]);
});

test('answers 500 only during a storage failure', () => {
  const unexpectedReports = reports.filter(
    ({ fault, exchanges }) =>
      fault.outcome !== 500 && exchanges.some(({ outcome }) => outcome === 500),
  );

  expect(unexpectedReports.map(({ fault }) => fault.name)).toEqual([]);
});

test('hits requests in flight with each kind of fault', () => {
  const hitCounts = countHits(reports);

  console.table(hitCounts);
  expect(Object.keys(hitCounts).filter((label) => hitCounts[label] === 0)).toEqual([]);
});
