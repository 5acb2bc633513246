import { cardShadow, colour, radius, size, space } from '@farm/shared/tokens';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Footprints from 'lucide-react-native/icons/footprints';
import LandPlot from 'lucide-react-native/icons/land-plot';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSavedFields, type SavedField } from '@/features/saved-fields';
import { useTranslation } from '@/i18n';
import {
  Chip,
  Column,
  goBack,
  Icon,
  IconButton,
  pageWidth,
  Row,
  Text,
  Touchable,
  type IconShape,
} from '@/ui';

/** The room that one row or column of floating controls takes. */
export const CONTROL_STRIP = size.target + space.sm;

interface PillProps {
  icon: IconShape;
  label: string;
  grow?: boolean;
  onPress: () => void;
}

function Pill({ icon, label, grow, onPress }: PillProps): ReactNode {
  return (
    <Touchable style={[styles.pill, grow && styles.grow]} onPress={onPress}>
      <Icon icon={icon} />
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

interface TopControlsProps {
  isLocating: boolean;
  onSearch: () => void;
  onLocate: () => void;
  onZoom: (levels: number) => void;
  /** Saved fields are offered when this is given. */
  onField?: (field: SavedField) => void;
}

export const TopControls = memo(function TopControls(props: TopControlsProps): ReactNode {
  const { onZoom, onField } = props;
  const { t } = useTranslation();
  const fields = useSavedFields();
  return (
    <Column gap="sm" style={[pageWidth.narrow, styles.strip]}>
      <Row style={styles.through}>
        <IconButton kind="floating" icon={ArrowLeft} label={t('common.back')} onPress={goBack} />
        <Pill icon={Search} label={t('marker.search')} grow onPress={props.onSearch} />
        <IconButton
          kind="floating"
          icon={LocateFixed}
          label={t('marker.locate')}
          busy={props.isLocating}
          onPress={props.onLocate}
        />
      </Row>
      <Row top style={[styles.through, styles.end]}>
        {onField && fields.length > 0 && (
          <ScrollView horizontal style={styles.shelf} contentContainerStyle={styles.fields}>
            {fields.map((field) => (
              <Chip
                key={field.id}
                icon={LandPlot}
                label={field.name}
                onPress={() => onField(field)}
              />
            ))}
          </ScrollView>
        )}
        <Column gap="sm" style={styles.through}>
          <IconButton
            kind="floating"
            icon={Plus}
            label={t('marker.zoomIn')}
            onPress={() => onZoom(1)}
          />
          <IconButton
            kind="floating"
            icon={Minus}
            label={t('marker.zoomOut')}
            onPress={() => onZoom(-1)}
          />
        </Column>
      </Row>
    </Column>
  );
});

interface EditControlsProps {
  onUndo: (() => void) | null;
  onClear: (() => void) | null;
  onStand: () => void;
}

/** Clear asks no question, because Undo brings everything back. */
export const EditControls = memo(function EditControls({
  onUndo,
  onClear,
  onStand,
}: EditControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row spread testID="marker-tools" style={[pageWidth.narrow, styles.strip]}>
      <Row style={styles.through}>
        {onUndo && (
          <IconButton kind="floating" icon={Undo2} label={t('marker.undo')} onPress={onUndo} />
        )}
        {onClear && (
          <IconButton kind="floating" icon={Trash} label={t('marker.clear')} onPress={onClear} />
        )}
      </Row>
      <Pill icon={Footprints} label={t('marker.markHere')} onPress={onStand} />
    </Row>
  );
});

const styles = StyleSheet.create({
  through: { pointerEvents: 'box-none' },
  strip: { paddingHorizontal: space.sm, pointerEvents: 'box-none' },
  end: { justifyContent: 'flex-end' },
  grow: { flex: 1 },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: colour.page,
    boxShadow: cardShadow,
  },
  shelf: { flexGrow: 0, marginRight: 'auto' },
  fields: { gap: space.sm },
});
