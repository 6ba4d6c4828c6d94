/** Lets one holder use the speaker or microphone at a time: audio, a video, a game, a recording. */
export interface PlaybackFocus {
  /**
   * Calls the previous holder's `onLoss` and returns a function that releases the focus.
   * `onLoss` identifies the holder: acquiring again with the same function changes nothing.
   */
  acquire(onLoss: () => void): () => void;
}

export function createPlaybackFocus(): PlaybackFocus {
  let notifyHolder: (() => void) | null = null;
  return {
    acquire(onLoss) {
      const notifyPreviousHolder = notifyHolder;
      notifyHolder = onLoss;
      if (notifyPreviousHolder !== onLoss) notifyPreviousHolder?.();
      return () => {
        if (notifyHolder === onLoss) notifyHolder = null;
      };
    },
  };
}
