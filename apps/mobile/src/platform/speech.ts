import * as Speech from 'expo-speech';

/** Queues `text` for speaking. Returns the function that stops all speech. */
export function speakText(text: string): () => void {
  Speech.speak(text, { language: 'en' });
  return () => void Speech.stop();
}
