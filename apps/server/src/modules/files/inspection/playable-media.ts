// What both AVFoundation on iOS and ExoPlayer on Android play. Codecs are named by music-metadata.
import type { MediaProbe } from './probe-media.js';

const MP4_AUDIO_CODECS = /AAC|^Opus$|^PCM$|layer 3$/i;
const AUDIO_CODECS_BY_EXTENSION: Record<string, RegExp> = {
  mp3: /Layer 3$/,
  aac: /AAC/,
  wav: /^(PCM|IEEE_FLOAT)$/,
  flac: /^FLAC$/,
  opus: /^Opus$/,
  m4a: MP4_AUDIO_CODECS,
  m4b: MP4_AUDIO_CODECS,
  m4v: MP4_AUDIO_CODECS,
  mp4: MP4_AUDIO_CODECS,
  mov: MP4_AUDIO_CODECS,
  '3gp': MP4_AUDIO_CODECS,
};
// iOS plays HEVC only when it is tagged hvc1, not hev1.
const VIDEO_CODECS = /^(<avc1>|<hvc1>|MPEG-4 Visual)$/;

/** `extension` is the one detected from the content. */
export function isPlayableContainer(extension: string): boolean {
  return extension in AUDIO_CODECS_BY_EXTENSION;
}

/** A player picks one track of each kind, so one playable track is enough. */
function hasPlayableTrack(codecNames: string[], playableCodecs: RegExp): boolean {
  return codecNames.length === 0 || codecNames.some((name) => playableCodecs.test(name));
}

export function isPlayableMedia(probe: MediaProbe, kind: 'audio' | 'video'): boolean {
  const audioCodecs = AUDIO_CODECS_BY_EXTENSION[probe.extension];
  if (!audioCodecs || !hasPlayableTrack(probe.audioCodecNames, audioCodecs)) return false;
  return kind === 'audio' || hasPlayableTrack(probe.videoCodecNames, VIDEO_CODECS);
}
