const SAMPLE_RATE_HZ = 8000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const BEAT_SAMPLE_COUNT = SAMPLE_RATE_HZ * 0.625;

// "Twinkle, Twinkle, Little Star" in MIDI note numbers. A phrase's last note lasts two beats.
const PHRASES = [
  [72, 72, 79, 79, 81, 81, 79],
  [77, 77, 76, 76, 74, 74, 72],
  [79, 79, 77, 77, 76, 76, 74],
  [77, 77, 76, 76, 74, 74, 72],
];

function synthesizeNote(noteNumber, beatCount) {
  const frequencyHz = 440 * 2 ** ((noteNumber - 69) / 12);
  return Array.from({ length: beatCount * BEAT_SAMPLE_COUNT }, (_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    return 12000 * Math.exp(-5 * seconds) * Math.sin(2 * Math.PI * frequencyHz * seconds);
  });
}

function encodeWav(samples) {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample), WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return wav;
}

/** A music-box melody that serves as the sample voice message. */
export function renderLullaby() {
  const samples = PHRASES.flatMap((phrase) =>
    phrase.flatMap((note, index) => synthesizeNote(note, index === phrase.length - 1 ? 2 : 1)),
  );
  return { content: encodeWav(samples), durationSec: samples.length / SAMPLE_RATE_HZ };
}
