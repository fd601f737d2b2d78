import * as Speech from 'expo-speech';
import { createContext, use, useEffect } from 'react';
import { useIsForeground } from '@/ui/use-is-foreground';

/** The learner's read-aloud setting. */
export const ReadAloudContext = createContext(false);

/** Speaks `text` while mounted, and starts again when it changes. */
export function ReadAloud({ text }: { text: string }): null {
  const isForeground = useIsForeground();
  const isSpeaking = use(ReadAloudContext) && isForeground;
  useEffect(() => {
    if (!isSpeaking) return;
    Speech.speak(text, { language: 'en' });
    return () => void Speech.stop();
  }, [text, isSpeaking]);
  return null;
}
