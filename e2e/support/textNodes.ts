/**
 * Runs in the page. Text directly inside a View crashes the app on a phone, and react-native-web
 * reports it only in development builds, so this reports it as an uncaught error in every build.
 */
export function reportUnexpectedTextNodes(): void {
  // Games run in frames and are ordinary HTML.
  if (window !== window.top) return;

  function checkNode(node: Node): void {
    const parent = node.parentElement;
    if (node instanceof Element && !node.matches('[dir=auto]')) node.childNodes.forEach(checkNode);
    // A Text has dir="auto", and a View is a flex container.
    if (!(node instanceof Text) || !parent || parent.closest('[dir=auto]')) return;
    if (getComputedStyle(parent).display !== 'flex') return;
    reportError(
      new Error(`Unexpected text node "${node.data}" in ${parent.outerHTML.slice(0, 300)}`),
    );
  }

  new MutationObserver((records) => {
    for (const record of records) record.addedNodes.forEach(checkNode);
  }).observe(document, { childList: true, subtree: true });
}
