/** The browser's default voice can be a remote service, which would receive the text. */
function findLocalVoice(): SpeechSynthesisVoice | undefined {
  const localVoices = speechSynthesis.getVoices().filter((voice) => voice.localService);
  const englishVoices = localVoices.filter((voice) => voice.lang.startsWith('en'));
  return englishVoices.find((voice) => voice.default) ?? englishVoices[0] ?? localVoices[0];
}

export function speakText(text: string): () => void {
  if (!('speechSynthesis' in window)) return () => undefined;

  function queueUtterance(): void {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = 'en';
    utterance.voice = findLocalVoice() ?? null;
    speechSynthesis.speak(utterance);
  }

  // The list of voices is empty until the browser has loaded it.
  if (speechSynthesis.getVoices().length > 0) queueUtterance();
  else speechSynthesis.addEventListener('voiceschanged', queueUtterance, { once: true });

  return () => {
    speechSynthesis.removeEventListener('voiceschanged', queueUtterance);
    speechSynthesis.cancel();
  };
}
