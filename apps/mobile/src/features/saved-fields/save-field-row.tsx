import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useEffect, useState, type ReactNode } from 'react';
import { answersOf, type Draft } from '@/features/draft';
import { useTranslation } from '@/i18n';
import { useAppDispatch } from '@/store';
import { ListRow } from '@/ui';
import { fieldChanged, fieldSaved, useSavedFieldAt } from './fields-slice';
import { FieldNameSheet } from './name-sheet';

/** Saves the draft's field. Once it is saved, this shows its name and keeps its answers current. */
export function SaveFieldRow(props: { draft: Draft; suggestion: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { corners } = props.draft;
  const { village, region } = answersOf(props.draft);
  const saved = useSavedFieldAt(corners);
  const [isNaming, setNaming] = useState(false);

  const id = saved?.id;
  useEffect(() => {
    if (id && region) dispatch(fieldChanged({ id, region }));
  }, [dispatch, id, region]);

  return (
    <>
      <ListRow
        icon={saved ? BookmarkCheck : Bookmark}
        label={saved?.name ?? t('home.fields.save')}
        detail={saved && t('home.fields.saved')}
        onPress={() => setNaming(true)}
      />
      {isNaming && (
        <FieldNameSheet
          title={t(saved ? 'home.fields.rename' : 'home.fields.save')}
          suggestion={saved?.name ?? props.suggestion}
          onSave={(name) =>
            dispatch(
              id ? fieldChanged({ id, name }) : fieldSaved({ name, corners, village, region }),
            )
          }
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
