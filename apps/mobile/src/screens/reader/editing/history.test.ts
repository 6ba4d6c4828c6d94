import { applyChange, EMPTY_HISTORY, recordChange, revertChange } from './history';

function createNote(id, zIndex = 1) {
  return { id, pageId: '0', zIndex, content: { kind: 'note', x: 0, y: 0, text: id } };
}

function createChange(added, removed = [], groupKey = undefined) {
  return { pageId: '0', added, removed, groupKey };
}

const [first, second, third] = [createNote('a', 1), createNote('b', 2), createNote('c', 3)];

describe('applyChange', () => {
  it('inserts a restored annotation at its original depth', () => {
    expect(applyChange([first, third], createChange([second]))).toEqual([first, second, third]);
  });

  it('orders equal depths by ID, whichever arrives first', () => {
    const [left, right] = [createNote('x'), createNote('y')];

    expect(applyChange([right], createChange([left]))).toEqual([left, right]);
    expect(applyChange([left], createChange([right]))).toEqual([left, right]);
  });

  it('ignores an annotation that the page already has', () => {
    expect(applyChange([first, second], createChange([first]))).toEqual([first, second]);
  });
});

describe('history', () => {
  it('restores a removed annotation under a new ID', () => {
    const history = recordChange(EMPTY_HISTORY, createChange([], [first]));

    const { change } = revertChange(history, 'undo', () => 'new');

    expect(change.added).toEqual([{ ...first, id: 'new' }]);
  });

  it('removes the restored row when undo continues past its creation', () => {
    const changes = [createChange([first]), createChange([], [first])];
    const { history } = revertChange(
      changes.reduce(recordChange, EMPTY_HISTORY),
      'undo',
      () => 'n',
    );

    const { change } = revertChange(history, 'undo', () => 'unused');

    expect(change.removed.map(({ id }) => id)).toEqual(['n']);
  });

  it('returns to the same content after every change is undone and redone', () => {
    const changes = [createChange([first]), createChange([second], [first]), createChange([third])];
    let history = changes.reduce(recordChange, EMPTY_HISTORY);
    let page = changes.reduce(applyChange, []);
    let idCount = 0;

    for (const direction of ['undo', 'undo', 'undo', 'redo', 'redo', 'redo']) {
      const result = revertChange(history, direction, () => `id-${idCount++}`);
      history = result.history;
      page = applyChange(page, result.change);
    }

    expect(page.map(({ content }) => content.text)).toEqual(['b', 'c']);
  });

  it('undoes the changes of one group together', () => {
    const changes = [createChange([], [first], 'erase'), createChange([], [second], 'erase')];

    const { change } = revertChange(changes.reduce(recordChange, EMPTY_HISTORY), 'undo', () => 'n');

    expect(change.added).toHaveLength(2);
  });

  it('drops a group that has no net effect', () => {
    const changes = [createChange([first], [], 'note'), createChange([], [first], 'note')];

    expect(changes.reduce(recordChange, EMPTY_HISTORY).undo).toEqual([]);
  });

  it('clears redo on a new change', () => {
    const history = { undo: [], redo: [createChange([first])] };

    expect(recordChange(history, createChange([second])).redo).toEqual([]);
  });
});
