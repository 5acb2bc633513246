import { LANGUAGES, LANGUAGE_DETAILS, type Language } from '@farm/shared';
import { space } from '@farm/shared/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { showLanguage, useLanguage, useTranslation } from '@/i18n';
import { useAppDispatch } from '@/store';
import { ChoiceRow, Note, Row, useTextScale } from '@/ui';
import { languageChosen } from './language-slice';

/** Two fit across the smallest phone. Large text leaves room for one. */
const TILE_WIDTH = 136;

/** Every language in its own script. A tap changes the app at once. */
export function LanguageGrid(): ReactNode {
  const { t } = useTranslation();
  const current = useLanguage();
  const dispatch = useAppDispatch();
  const [hasFailed, setFailed] = useState(false);
  const room = { flexBasis: TILE_WIDTH * useTextScale() };

  const choose = async (language: Language): Promise<void> => {
    try {
      await showLanguage(language);
      dispatch(languageChosen(language));
      setFailed(false);
    } catch {
      setFailed(true);
    }
  };

  return (
    <>
      {hasFailed && <Note tone="danger">{t('common.failure.unreachable')}</Note>}
      <Row wrap role="radiogroup" aria-label={t('account.language')}>
        {LANGUAGES.map((language) => (
          <ChoiceRow
            key={language}
            large
            label={LANGUAGE_DETAILS[language].ownName}
            selected={language === current}
            style={[styles.tile, room]}
            onPress={() => void choose(language)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '40%',
    gap: 0,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
});
