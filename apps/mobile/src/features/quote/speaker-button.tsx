import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useLanguage, useTranslation } from '@/i18n';
import { useSpeaker } from '@/platform/speech';
import { IconButton } from '@/ui';

export function SpeakerButton({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const speaker = useSpeaker(text, useLanguage());
  if (!speaker) return null;
  return (
    <IconButton
      kind="sunken"
      icon={speaker.isSpeaking ? Square : Volume2}
      label={t(speaker.isSpeaking ? 'quote.stopListening' : 'quote.listen')}
      onPress={speaker.toggle}
    />
  );
}
