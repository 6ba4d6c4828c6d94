// Globals that Hermes and Expo provide but React Native's types leave out.

declare namespace AbortSignal {
  function timeout(milliseconds: number): AbortSignal;
  function any(signals: AbortSignal[]): AbortSignal;
}

declare class TextEncoder {
  encode(text: string): Uint8Array;
}
