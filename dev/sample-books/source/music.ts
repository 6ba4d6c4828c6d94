export const SAMPLE_RATE = 44_100;
const NOTE_DURATION_SEC = 2.5;
const SEMITONES_BY_LETTER = 'C D EF G A B';

/** Each voice has one token per beat: a note such as `C4`, or `-` to let the last note ring. */
export interface Score {
  beatsPerMinute: number;
  voices: string[];
}

function getFrequency(note: string): number {
  const semitonesFromA4 =
    SEMITONES_BY_LETTER.indexOf(note.charAt(0)) - 9 + (Number(note.charAt(1)) - 4) * 12;
  return 440 * 2 ** (semitonesFromA4 / 12);
}

function addPluckedNote(samples: Float32Array, startIndex: number, frequency: number): void {
  for (let offset = 0; offset < NOTE_DURATION_SEC * SAMPLE_RATE; offset++) {
    const timeSec = offset / SAMPLE_RATE;
    let amplitude = 0;
    for (let harmonic = 1; harmonic <= 5; harmonic++) {
      const envelope = Math.min(1, timeSec * 300) * Math.exp(-timeSec * (1.4 + harmonic));
      amplitude +=
        (envelope * Math.sin(2 * Math.PI * frequency * harmonic * timeSec)) / harmonic ** 1.6;
    }
    samples[startIndex + offset] = (samples[startIndex + offset] ?? 0) + amplitude * 0.2;
  }
}

/** Returns mono 32-bit float PCM at `SAMPLE_RATE`. */
export function synthesizeScore(score: Score): Buffer {
  const samplesPerBeat = Math.round((60 / score.beatsPerMinute) * SAMPLE_RATE);
  const voices = score.voices.map((voice) => voice.split(' '));
  const beatCount = Math.max(...voices.map((notes) => notes.length));
  const samples = new Float32Array(beatCount * samplesPerBeat + NOTE_DURATION_SEC * SAMPLE_RATE);
  for (const notes of voices) {
    notes.forEach((note, beatIndex) => {
      if (note !== '-') addPluckedNote(samples, beatIndex * samplesPerBeat, getFrequency(note));
    });
  }
  return Buffer.from(samples.buffer);
}
