export const STATEMENT_FAULT_KEY = 'e2e.statementFault';

export interface StatementFault {
  effect: 'hold' | 'fail';
  /** The source of a regular expression that is matched against each SQL statement. */
  pattern: string;
}

/** Runs in the page, and applies the stored fault to the messages for the SQLite worker. */
export function installStatementFaults(storageKey: string): void {
  const RETRY_INTERVAL_MS = 100;
  const { postMessage } = MessagePort.prototype;

  function getEffect(sql: unknown): StatementFault['effect'] | null {
    if (typeof sql !== 'string') return null;
    const fault = JSON.parse(localStorage.getItem(storageKey) ?? 'null') as StatementFault | null;
    return fault && new RegExp(fault.pattern, 'i').test(sql) ? fault.effect : null;
  }

  MessagePort.prototype.postMessage = function (this: MessagePort, message, ...options) {
    const sqlArgument = message?.argumentList?.[0];
    const effect = getEffect(sqlArgument?.value);
    if (effect === 'hold') {
      setTimeout(() => this.postMessage(message), RETRY_INTERVAL_MS);
      return;
    }
    if (effect === 'fail') sqlArgument.value = 'select * from missing_table';
    Reflect.apply(postMessage, this, [message, ...options]);
  };
}
