const ts = require('typescript');

const { findEnclosingWorklet, isWorklet } = require('./workletSyntax');

const UI_LIBRARY_PATH =
  /node_modules\/(react-native-(gesture-handler|reanimated|worklets)|@shopify\/react-native-skia)\//;
const STANDARD_LIBRARY_PATH = /node_modules\/typescript\/lib\//;
const COPIED_COLLECTIONS = /^(Readonly)?(Array|Map|Set)$/;

function isDeclaredIn(declaration, pathPattern) {
  return pathPattern.test(declaration?.getSourceFile().fileName ?? '');
}

/** Whether `declaration` is the function type of an alias with the JSDoc tag `@worklet`. */
function isWorkletSignature(declaration) {
  return (
    declaration !== undefined &&
    ts.isFunctionTypeNode(declaration) &&
    ts.getJSDocTags(declaration.parent).some(({ tagName }) => tagName.text === 'worklet')
  );
}

/** Whether a value of `type` has to be a worklet. */
function isWorkletType(type) {
  const signatures = type.getNonNullableType().getCallSignatures();
  return signatures.some(({ declaration }) => isWorkletSignature(declaration));
}

function isCallableOnUiThread({ declaration }) {
  return (
    declaration === undefined ||
    isDeclaredIn(declaration, UI_LIBRARY_PATH) ||
    isDeclaredIn(declaration, STANDARD_LIBRARY_PATH) ||
    isWorklet(declaration) ||
    isWorkletSignature(declaration) ||
    findEnclosingWorklet(declaration) !== undefined
  );
}

/** Whether `type` is a function that the UI thread cannot be shown to have. */
function isPlainFunction(type) {
  return !type.getNonNullableType().getCallSignatures().every(isCallableOnUiThread);
}

/** The UI thread gets a copy of a captured value, which has no prototype and follows no change. */
function isUnshareable({ symbol }) {
  if (!symbol) return false;
  if (symbol.flags & ts.SymbolFlags.Class || symbol.name === 'RefObject') return true;
  const isLibraryInterface =
    symbol.flags & ts.SymbolFlags.Interface &&
    isDeclaredIn(symbol.declarations[0], /node_modules\//);
  const members = [...(symbol.members?.values() ?? [])];
  return Boolean(isLibraryInterface) && members.some(({ flags }) => flags & ts.SymbolFlags.Method);
}

function listContainedTypes(checker, type) {
  if (type.isUnionOrIntersection()) return type.types;
  if (!(type.flags & ts.TypeFlags.Object) || type.getCallSignatures().length > 0) return [];
  return type.getProperties().map((property) => checker.getTypeOfSymbol(property));
}

/** Returns `rootType` or the first type inside it that cannot be copied to the UI thread. */
function findUnshareableType(checker, rootType) {
  const types = new Set([rootType]);
  for (const type of types) {
    if (isDeclaredIn(type.symbol?.declarations?.[0], UI_LIBRARY_PATH)) continue;
    const isCollection = checker.isTupleType(type) || COPIED_COLLECTIONS.test(type.symbol?.name);
    if (!isCollection && isUnshareable(type)) return type;
    const containedTypes = isCollection
      ? checker.getTypeArguments(type)
      : listContainedTypes(checker, type);
    for (const containedType of containedTypes) types.add(containedType);
  }
  return undefined;
}

module.exports = { findUnshareableType, isPlainFunction, isWorkletType };
