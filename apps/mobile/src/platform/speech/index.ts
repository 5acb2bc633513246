import { firstKnownLanguage, type Language } from '@farm/shared';
import { getAvailableVoicesAsync, speak, stop, type Voice } from 'expo-speech';
import { useEffect, useState } from 'react';

/** Android also lists voices that are spoken by a server, and are silent without signal. */
function isOnPhone({ identifier }: Voice): boolean {
  return !identifier.endsWith('-network');
}

/** An Indian voice comes first, since it knows rupees, lakhs and village names. */
function voiceFor(language: Language, voices: readonly Voice[]): Voice | undefined {
  const fitting = voices.filter(
    (voice) => isOnPhone(voice) && firstKnownLanguage([voice.language]) === language,
  );
  return fitting.find((voice) => voice.language.endsWith('IN')) ?? fitting[0];
}

interface Speaker {
  isSpeaking: boolean;
  /** Starts reading, or stops if it is reading. */
  toggle: () => void;
}

/**
 * Reads `text` with the phone's own voice, and falls silent when the text changes or leaves the
 * screen. Null when the phone has no voice for the language.
 */
export function useSpeaker(text: string, language: Language): Speaker | null {
  const [voices, setVoices] = useState<readonly Voice[]>([]);
  const [reading, setReading] = useState<string | null>(null);
  const isSpeaking = reading === text;

  useEffect(() => {
    getAvailableVoicesAsync().then(setVoices, () => setVoices([]));
  }, []);

  const voice = voiceFor(language, voices);

  useEffect(() => {
    if (!isSpeaking || !voice) return undefined;
    const finish = (): void => setReading(null);
    speak(text, { language, voice: voice.identifier, onDone: finish, onError: finish });
    return () => {
      void stop();
      finish();
    };
  }, [isSpeaking, language, text, voice]);

  return voice ? { isSpeaking, toggle: () => setReading(isSpeaking ? null : text) } : null;
}
