import { createContext, use, useEffect } from 'react';
import { speakText } from '@/platform/speech';
import { useIsForeground } from '@/ui/use-is-foreground';

/** The learner's read-aloud setting. */
export const ReadAloudContext = createContext(false);

/** Speaks `text` while mounted, and starts again when it changes. */
export function ReadAloud({ text }: { text: string }): null {
  const isForeground = useIsForeground();
  const isSpeaking = use(ReadAloudContext) && isForeground;
  useEffect(() => {
    if (isSpeaking && text) return speakText(text);
  }, [text, isSpeaking]);
  return null;
}
