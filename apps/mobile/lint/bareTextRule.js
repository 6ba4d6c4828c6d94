const messages = {
  bareText: 'Text for users must be a message: formatMessage({ id, defaultMessage: "{{text}}" }).',
  moduleScope:
    'At module scope the language is not selected yet. Use defineMessage, or call this in a function.',
};

const PLACEHOLDER = '\uFFFC';
// A capitalized word that is no suffix of a value, or a word with a space between it and another
// word or a value.
const PROSE_PATTERN =
  /^[^\p{L}]*(?<!\uFFFC)\p{Lu}\p{Ll}+(?![\p{L}\d_/-])|(^|\s)\p{L}{2,}[,.:]? [\p{L}\uFFFC]|\uFFFC,? \p{L}{2,}/u;
const TEXT_PROPERTY_PATTERN =
  /^(aria-label|aria-valuetext|caption|hint|label|placeholder|subtitle|title)$|(Hint|Label|Title)$/;
const MESSAGE_PROPERTY_NAMES = ['defaultMessage', 'nativeName'];
const PRODUCT_NAME = 'Deskleaf';

function getPropertyName(node) {
  if (node.type === 'JSXAttribute') return node.name.name;
  return node.type === 'Property' ? (node.key.name ?? node.key.value) : undefined;
}

/** Whether everything inside `node` is code or text for developers. */
function isTechnical(node) {
  switch (node.type) {
    case 'ImportDeclaration':
    case 'TaggedTemplateExpression':
    case 'TSLiteralType':
      return true;
    case 'NewExpression':
      return /^(?!UserError$).*(Error|RegExp)$/.test(node.callee.name);
    case 'CallExpression':
      return node.callee.object?.name === 'console';
    default:
      return MESSAGE_PROPERTY_NAMES.includes(getPropertyName(node));
  }
}

function isKeyOrOperand(node) {
  const { parent } = node;
  const isComparison = parent.type === 'BinaryExpression' && parent.operator !== '+';
  return isComparison || parent.key === node || parent.type === 'SwitchCase';
}

function isTextProperty({ parent }) {
  if (['ConditionalExpression', 'LogicalExpression'].includes(parent.type)) {
    return isTextProperty(parent);
  }
  if (parent.type === 'JSXExpressionContainer') {
    return parent.parent.type !== 'JSXAttribute' || isTextProperty(parent);
  }
  return TEXT_PROPERTY_PATTERN.test(getPropertyName(parent));
}

function create(context) {
  const { sourceCode } = context;
  const { esTreeNodeToTSNodeMap, program } = sourceCode.parserServices;

  // A route name is capitalized, but its type allows only fixed values.
  function hasLiteralType(node) {
    const type = program.getTypeChecker().getContextualType(esTreeNodeToTSNodeMap.get(node));
    const members = type?.isUnion() ? type.types : [type];
    return members.some((member) => member?.isStringLiteral() && member.value === node.value);
  }

  function reportText(node, text) {
    if (text === PRODUCT_NAME) return;
    context.report({ node, messageId: 'bareText', data: { text: text.slice(0, 40) } });
  }

  function checkText(node, text) {
    const isText = PROSE_PATTERN.test(text) || (isTextProperty(node) && /\p{L}{2}/u.test(text));
    if (!isText || isKeyOrOperand(node)) return;
    if (sourceCode.getAncestors(node).some(isTechnical)) return;
    if (/^\w+$/.test(text) && !isTextProperty(node) && hasLiteralType(node)) return;
    reportText(node, text);
  }

  return {
    JSXText(node) {
      if (/\p{L}/u.test(node.value)) reportText(node, node.value.trim());
    },
    Literal(node) {
      if (typeof node.value === 'string') checkText(node, node.value);
    },
    TemplateLiteral(node) {
      checkText(node, node.quasis.map(({ value }) => value.cooked).join(PLACEHOLDER));
    },
    'CallExpression[callee.name="getIntl"]:not(:function *)'(node) {
      context.report({ node, messageId: 'moduleScope' });
    },
  };
}

module.exports = { meta: { type: 'problem', messages, schema: [] }, create };
