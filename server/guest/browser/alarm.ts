const BUZZES_MS = [400, 150, 400, 150, 800];
const CHIME_HZ = [659, 784, 1047];
const NOTE_S = 0.22;
const FADE_S = 0.7;
const CHIME_EVERY_S = 1.4;

let audio: AudioContext | undefined;

/** The first chime must come from a tap, or browsers keep the page silent. */
export function chime(times: number): void {
  const speaker = (audio ??= new AudioContext());
  void speaker.resume();
  for (let round = 0; round < times; round++) {
    CHIME_HZ.forEach((frequency, index) => {
      const at = speaker.currentTime + round * CHIME_EVERY_S + index * NOTE_S;
      const note = new OscillatorNode(speaker, { frequency });
      const volume = new GainNode(speaker);
      volume.gain.setValueAtTime(0.5, at).exponentialRampToValueAtTime(0.001, at + FADE_S);
      note.connect(volume).connect(speaker.destination);
      note.start(at);
      note.stop(at + FADE_S);
    });
  }
}

/** iPhones cannot vibrate from a page, and others only once it has been touched. */
export function vibrate(): void {
  if (navigator.userActivation?.hasBeenActive !== false) navigator.vibrate?.(BUZZES_MS);
}
