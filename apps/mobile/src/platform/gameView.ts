/** A view that fills its parent and runs `html`, which `createHostDocument` has confined. */
export interface GameViewProps {
  html: string;
  label: string;
  onLoad: () => void;
  /** The document failed to load, or the system ended its process. */
  onError: () => void;
}
