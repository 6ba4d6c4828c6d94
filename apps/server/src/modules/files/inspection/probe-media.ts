import type { Readable } from 'node:stream';
import { fileTypeStream } from 'file-type';
import { parseStream } from 'music-metadata';

export interface MediaProbe {
  mimeType: string;
  extension: string;
  hasAudio: boolean;
  hasVideo: boolean;
  durationSec: number | null;
  /** One for each track, as music-metadata names them. */
  audioCodecNames: string[];
  videoCodecNames: string[];
}

// file-type reads only the container's signature, which says "video" for an audio recording.
const AUDIO_TYPE_BY_CONTAINER_TYPE: Record<string, { mime: string; ext: string }> = {
  'audio/x-m4a': { mime: 'audio/mp4', ext: 'm4a' },
  'video/mp4': { mime: 'audio/mp4', ext: 'm4a' },
  'video/3gpp': { mime: 'audio/3gpp', ext: '3gp' },
};

/** Rejects when the content is not audio or video, or is truncated. */
export async function probeMedia(content: Readable, sizeBytes: number): Promise<MediaProbe> {
  const stream = await fileTypeStream(content);
  if (!stream.fileType) throw new Error('The content has no known file signature');

  const { format } = await parseStream(
    stream,
    { size: sizeBytes, mimeType: stream.fileType.mime },
    // Timing the blocks of a WebM file takes about 0.2 s per MB, and every caller rejects WebM.
    { duration: stream.fileType.ext !== 'webm', skipCovers: true },
  );
  const { hasAudio = false, hasVideo = false } = format;
  if (!hasAudio && !hasVideo) throw new Error('The content has no audio or video track');

  const audioType = hasVideo ? undefined : AUDIO_TYPE_BY_CONTAINER_TYPE[stream.fileType.mime];
  const { mime, ext } = audioType ?? stream.fileType;
  // `format.duration` is that of the first audio track, which can be shorter than the video.
  const durationSec = format.containerDuration ?? format.duration ?? null;
  const listCodecNames = (kind: 'audio' | 'video') =>
    format.trackInfo.filter((track) => track[kind]).map((track) => track.codecName ?? 'unknown');
  return {
    mimeType: mime,
    extension: ext,
    hasAudio,
    hasVideo,
    durationSec,
    audioCodecNames: listCodecNames('audio'),
    videoCodecNames: listCodecNames('video'),
  };
}
