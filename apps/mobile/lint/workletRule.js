const { findEnclosingWorklet, isWorklet, isWorkletConsumerCall } = require('./workletSyntax');
const { findUnshareableType, isPlainFunction, isWorkletType } = require('./workletTypes');

const messages = {
  plainFunction:
    "`{{name}}` runs on the UI thread but is not a worklet. Add the 'worklet' directive, or call it with scheduleOnRN.",
  uiFunction: 'scheduleOnRN needs a function that is defined outside the worklet.',
  unshareable: '`{{name}}` holds a value of type {{type}}, which the UI thread cannot copy.',
  capturedEarly: '`{{name}}` is captured before its definition. Define it above this worklet.',
  reassigned: '`{{name}}` is reassigned, but the worklet has a copy. Use a shared value.',
  defaultParameter: '`{{name}}` is not yet in scope in the parameters of a worklet.',
};

/** The UI runtime has its own implementations of these globals. */
const TIMER_NAMES = ['setTimeout', 'clearTimeout'];

function create(context) {
  const { sourceCode } = context;
  const { esTreeNodeToTSNodeMap, getTypeAtLocation, program } = sourceCode.parserServices;
  const checker = program.getTypeChecker();
  const toTsNode = (node) => esTreeNodeToTSNodeMap.get(node);

  function report(node, messageId, data) {
    context.report({ node, messageId, data: { name: sourceCode.getText(node), ...data } });
  }

  function checkUiFunctions(nodes) {
    for (const node of nodes) {
      if (isPlainFunction(getTypeAtLocation(node))) report(node, 'plainFunction');
    }
  }

  function checkScheduledFunction(node) {
    const [signature] = getTypeAtLocation(node).getCallSignatures();
    const { declaration } = signature ?? {};
    if (declaration?.body && findEnclosingWorklet(declaration)) report(node, 'uiFunction');
  }

  function checkCall(call) {
    if (findEnclosingWorklet(toTsNode(call))) {
      if (call.callee.name === 'scheduleOnRN') checkScheduledFunction(call.arguments[0]);
      else if (TIMER_NAMES.includes(call.callee.name)) checkUiFunctions(call.arguments);
      else checkUiFunctions([call.callee, ...call.arguments]);
    } else if (isWorkletConsumerCall(toTsNode(call))) {
      checkUiFunctions(call.arguments);
    }
  }

  function checkProperty({ parent, key, value }) {
    if (!key.name || !isPlainFunction(getTypeAtLocation(value))) return;
    const objectType = checker.getContextualType(toTsNode(parent))?.getNonNullableType();
    const property = objectType?.getProperty(key.name);
    if (property && isWorkletType(checker.getTypeOfSymbol(property)))
      report(value, 'plainFunction');
  }

  // Babel turns a worklet's declaration into a constant, so it is not hoisted.
  function isCapturedEarly(worklet, { defs: [definition], scope }) {
    const isHoisted =
      definition.type === 'ImportBinding' ||
      (definition.type === 'FunctionName' && !isWorklet(toTsNode(definition.node)));
    const isSameScope = scope.variableScope === sourceCode.getScope(worklet).upper.variableScope;
    return !isHoisted && isSameScope && definition.name.range[0] > worklet.range[1];
  }

  function checkCapture(worklet, { identifier, resolved: variable }) {
    if (identifier.range[0] < worklet.body.range[0]) report(identifier, 'defaultParameter');
    if (isCapturedEarly(worklet, variable)) report(identifier, 'capturedEarly');
    if (variable.references.some((reference) => reference.isWrite() && !reference.init)) {
      report(identifier, 'reassigned');
    }
    const type = findUnshareableType(checker, getTypeAtLocation(identifier));
    if (type) report(identifier, 'unshareable', { type: checker.typeToString(type) });
  }

  function checkFunction(node) {
    if (!isWorklet(toTsNode(node)) || findEnclosingWorklet(toTsNode(node))) return;
    for (const reference of sourceCode.getScope(node).through) {
      const isCaptured = reference.isValueReference && reference.resolved?.defs.length > 0;
      if (isCaptured) checkCapture(node, reference);
    }
  }

  return {
    CallExpression: checkCall,
    ':function': checkFunction,
    'ObjectExpression > Property': checkProperty,
  };
}

/** Reports worklet code that fails on a device. Browsers and Jest have one thread and allow it. */
module.exports = { meta: { type: 'problem', schema: [], messages }, create };
