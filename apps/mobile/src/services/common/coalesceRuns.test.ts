import { coalesceRuns } from './coalesceRuns';

it('gives the calls that arrive during a run the result of one further run', async () => {
  let runCount = 0;
  const laterCalls = [];
  const requestRun = coalesceRuns(async () => {
    runCount += 1;
    if (runCount === 1) laterCalls.push(requestRun(), requestRun());
    return runCount;
  });

  await requestRun();

  expect(await Promise.all(laterCalls)).toEqual([2, 2]);
});

it('runs again after a failed run', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue('done');
  const requestRun = coalesceRuns(task);
  await requestRun().catch(() => undefined);

  await expect(requestRun()).resolves.toBe('done');
});
