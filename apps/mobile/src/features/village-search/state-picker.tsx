import { STATES } from '@farm/places/districts';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation, useWords } from '@/i18n';
import { Column, ListRow, Screen } from '@/ui';

interface StatePickerProps {
  onPick: (stateKey: string) => void;
  /** Given when there is a location to search around. */
  onPickNearby?: () => void;
  onBack: () => void;
}

export function StatePicker({ onPick, onPickNearby, onBack }: StatePickerProps): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  // Code point order is the alphabet's order in all our scripts.
  const states = STATES.map(({ key }) => ({ key, name: words.state(key) })).sort((a, b) =>
    a.name < b.name ? -1 : 1,
  );
  return (
    <Screen title={t('villages.whichState')} back={onBack}>
      <Column>
        {onPickNearby && (
          <ListRow icon={LocateFixed} label={t('villages.nearby')} onPress={onPickNearby} />
        )}
        {states.map(({ key, name }) => (
          <ListRow key={key} label={name} onPress={() => onPick(key)} />
        ))}
      </Column>
    </Screen>
  );
}
