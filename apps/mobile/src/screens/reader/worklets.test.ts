import * as inkFrame from './ink/inkFrame';
import * as strokeActions from './ink/strokeActions';
import * as pointerActions from './viewport/pointerActions';
import * as pointerTracker from './viewport/pointerTracker';

// On a device, calling a plain function from a worklet throws. Jest and browsers allow it.
function listPlainFunctions(scope, path = '') {
  return Object.entries(scope).flatMap(([name, value]) => {
    if (value === undefined) return [`${path}${name} (captured before its definition)`];
    // Jest loads the web implementation of scheduleOnRN; the native one is a worklet.
    if (typeof value !== 'function' || name === 'scheduleOnRN') return [];
    if (!value.__workletHash) return [`${path}${name}`];
    return listPlainFunctions(value.__closure, `${path}${name} > `);
  });
}

it.each(Object.entries({ inkFrame, strokeActions, pointerActions, pointerTracker }))(
  'calls only worklets from %s',
  (_, moduleExports) => {
    expect(listPlainFunctions(moduleExports)).toEqual([]);
  },
);
