import type { Place, SearchScope } from '@farm/places';
import type { LngLat } from '@farm/shared';
import { space } from '@farm/shared/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation, useWords } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store';
import { Chip, Column, Overlay, Row, Screen, TextField } from '@/ui';
import { StatePicker } from './state-picker';
import { selectChosenState, stateChosen } from './state-slice';
import { VillageResults } from './village-results';

interface VillageSearchProps {
  visible: boolean;
  /** Where the user or their map is. With null, the search goes by state. */
  near: LngLat | null;
  /** The caller closes the search. */
  onPick: (place: Place) => void;
  onClose: () => void;
}

export function VillageSearch({ visible, ...props }: VillageSearchProps): ReactNode {
  return visible ? <OpenSearch {...props} /> : null;
}

function OpenSearch({ near, onPick, onClose }: Omit<VillageSearchProps, 'visible'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const words = useWords();
  const savedState = useAppSelector(selectChosenState);
  const [text, setText] = useState('');
  // Set once on opening, so that a late GPS fix does not reshuffle the list under a finger.
  const [scope, setScope] = useState<SearchScope | null>(() => {
    if (near) return { near };
    return savedState ? { state: savedState } : null;
  });
  const [isChangingState, setChangingState] = useState(false);
  const changeState = useCallback(() => setChangingState(true), []);
  const name = useDeferredValue(text.trim());

  const searchIn = (next: SearchScope): void => {
    if ('state' in next) dispatch(stateChosen(next.state));
    setScope(next);
    setChangingState(false);
  };
  const back = scope && isChangingState ? () => setChangingState(false) : onClose;

  return (
    <Overlay label={t('villages.title')} onClose={back}>
      {!scope || isChangingState ? (
        <StatePicker
          onPick={(state) => searchIn({ state })}
          onPickNearby={near ? () => searchIn({ near }) : undefined}
          onBack={back}
        />
      ) : (
        <Screen title={t('villages.title')} back={back} scroll={false} padded={false}>
          <Column style={styles.field}>
            <TextField
              autoFocus
              autoCorrect={false}
              autoComplete="off"
              enterKeyHint="search"
              icon={Search}
              label={t('villages.name')}
              value={text}
              onChangeText={setText}
            />
          </Column>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
            <Row>
              <Chip
                icon={ChevronDown}
                label={'state' in scope ? words.state(scope.state) : t('villages.nearby')}
                onPress={changeState}
              />
            </Row>
            <VillageResults name={name} scope={scope} onPick={onPick} onChangeState={changeState} />
          </ScrollView>
        </Screen>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
});
