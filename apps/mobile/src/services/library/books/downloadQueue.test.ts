import { waitFor } from '@testing-library/react-native';

import { DownloadQueue, URGENT_RANK } from './downloadQueue';

function createQueue() {
  const finishersById = new Map<string, () => void>();
  const queue = new DownloadQueue({ signal: new AbortController().signal }, () => undefined);

  function addTask(id: string, rank: number) {
    const run = (signal: AbortSignal) =>
      new Promise<void>((resolve, reject) => {
        finishersById.set(id, resolve);
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
      }).finally(() => finishersById.delete(id));
    queue.addTasks([{ id, bookId: null, getRank: () => rank, run }]);
  }

  return {
    addTask,
    finishTask: (id: string) => finishersById.get(id)!(),
    expectRunning: (ids: string[]) => waitFor(() => expect([...finishersById.keys()]).toEqual(ids)),
  };
}

it('aborts the running tasks for an urgent one', async () => {
  const { addTask, expectRunning } = createQueue();
  addTask('zoom-1', 1);
  addTask('zoom-2', 2);

  addTask('current page', URGENT_RANK);

  await expectRunning(['current page']);
});

it('aborts the other task when a running one becomes urgent', async () => {
  const { addTask, expectRunning } = createQueue();
  addTask('page-1', 1);
  addTask('page-2', 2);

  addTask('page-2', URGENT_RANK);

  await expectRunning(['page-2']);
});

it('runs an aborted task again after the urgent one', async () => {
  const { addTask, finishTask, expectRunning } = createQueue();
  addTask('zoom-1', 1);
  addTask('current page', URGENT_RANK);
  await expectRunning(['current page']);

  finishTask('current page');

  await expectRunning(['zoom-1']);
});

it('starts no other task while an urgent one runs', async () => {
  const { addTask, expectRunning } = createQueue();
  addTask('current page', URGENT_RANK);

  addTask('zoom-1', 1);

  await expectRunning(['current page']);
});

it('does not abort a running task for one that only has a lower rank', async () => {
  const { addTask, expectRunning } = createQueue();
  addTask('zoom-1', 2);
  addTask('zoom-2', 3);

  addTask('next page', 1);

  await expectRunning(['zoom-1', 'zoom-2']);
});
