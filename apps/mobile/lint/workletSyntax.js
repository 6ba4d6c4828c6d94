const ts = require('typescript');

// The Babel plugin of react-native-worklets turns the inline callbacks of these into worklets.
const WORKLET_CONSUMERS = new Set([
  'runOnUI',
  'scheduleOnUI',
  'useAnimatedProps',
  'useAnimatedReaction',
  'useAnimatedScrollHandler',
  'useAnimatedStyle',
  'useDerivedValue',
  'useFrameCallback',
  'withDecay',
  'withRepeat',
  'withSpring',
  'withTiming',
]);

function hasWorkletDirective(block) {
  const expression = block?.statements?.[0]?.expression;
  return (
    expression !== undefined && ts.isStringLiteral(expression) && expression.text === 'worklet'
  );
}

/** Returns the names in `a.b().c()` as `['a', 'b', 'c']`. */
function listChainNames(node) {
  if (ts.isCallExpression(node)) return listChainNames(node.expression);
  if (ts.isPropertyAccessExpression(node)) {
    return [...listChainNames(node.expression), node.name.text];
  }
  return [node.getText()];
}

function isGestureCallbackSetter(call) {
  let chainEnd = call;
  while (ts.isPropertyAccessExpression(chainEnd.parent)) chainEnd = chainEnd.parent.parent;
  const names = listChainNames(call);
  const runsOnJavaScriptThread = listChainNames(chainEnd).includes('runOnJS');
  return names[0] === 'Gesture' && names.at(-1).startsWith('on') && !runsOnJavaScriptThread;
}

/** Whether the function arguments of `node` run on the UI thread. */
function isWorkletConsumerCall(node) {
  if (!ts.isCallExpression(node)) return false;
  return WORKLET_CONSUMERS.has(node.expression.getText()) || isGestureCallbackSetter(node);
}

function isTopLevelFunction({ parent }) {
  const statement = ts.isVariableDeclaration(parent) ? parent.parent.parent : null;
  return ts.isSourceFile(statement?.parent ?? parent);
}

function isWorklet(node) {
  if (!ts.isFunctionLike(node) || !node.body) return false;
  return (
    hasWorkletDirective(node.body) ||
    (hasWorkletDirective(node.getSourceFile()) && isTopLevelFunction(node)) ||
    isWorkletConsumerCall(node.parent)
  );
}

/** Returns the closest worklet that contains `node`. */
function findEnclosingWorklet(node) {
  return ts.findAncestor(node.parent, isWorklet);
}

module.exports = { findEnclosingWorklet, isWorklet, isWorkletConsumerCall };
