import 'jszip';

// JSZip documents this method but omits it from its types.
declare module 'jszip' {
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}
