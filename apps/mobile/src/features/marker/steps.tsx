// What the sheet says while the farmer still has something to do on the map.
import { colour, size } from '@farm/shared/tokens';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n';
import { Button, Column, Detail, Row, Text } from '@/ui';
import { DROP_BADGE, PICKUP_BADGE, PinBadge } from '@/ui/map';
import { removeCorner } from './edits';
import { TapHint } from './tap-hint';
import type { Editor } from './use-editor';
import type { Standing } from './use-standing';

interface PromptProps {
  picture: ReactNode;
  text: string;
  detail?: string | null;
  /** For the quantity, which is what the farmer checks. */
  isFigure?: boolean;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export function Prompt({ picture, text, detail, isFigure, children }: PromptProps): ReactNode {
  return (
    <Row style={styles.prompt}>
      {picture}
      <Column grow role="status" aria-live="polite">
        <Text
          variant={isFigure ? 'section' : 'strong'}
          testID={isFigure ? 'marked-quantity' : undefined}
        >
          {text}
        </Text>
        <Detail text={detail} />
      </Column>
      {children}
    </Row>
  );
}

/** Asks for the next tap, beside a picture of the pin that it will place. */
export function NextTap({ editor, detail }: { editor: Editor; detail?: string | null }): ReactNode {
  const { t } = useTranslation();
  const { unit, target, draft } = editor;
  const step = (): Omit<PromptProps, 'detail'> => {
    if (unit === 'hour') {
      return { picture: <PinBadge sign={MapPin} large />, text: t('marker.tapSite') };
    }
    if (target === 'pickup') {
      return { picture: <PinBadge {...PICKUP_BADGE} large />, text: t('marker.tapPickup') };
    }
    if (target === 'drop') {
      return { picture: <PinBadge {...DROP_BADGE} large />, text: t('marker.tapDrop') };
    }
    const number = (target ?? draft.corners.length) + 1;
    const picture = <PinBadge sign={String(number)} large />;
    if (target !== null) return { picture, text: t('marker.moveCorner', { number }) };
    if (number > 1) return { picture, text: t('marker.tapNextCorner') };
    return { picture: <TapHint />, text: t('marker.tapCorners') };
  };
  return <Prompt {...step()} detail={detail} />;
}

export function MoveStep({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const { selected, draft } = editor;
  return (
    <>
      <NextTap editor={editor} />
      <Row>
        {typeof selected === 'number' && (
          <Button
            kind="danger"
            icon={Trash}
            label={t('common.delete')}
            compact
            grow
            onPress={() => editor.change(removeCorner(draft, selected))}
          />
        )}
        <Button
          kind="outlined"
          label={t('common.done')}
          compact
          grow
          onPress={() => editor.select(null)}
        />
      </Row>
    </>
  );
}

export function useAccuracyText({ fix }: Standing): string | null {
  const { t } = useTranslation();
  if (!fix || !Number.isFinite(fix.accuracy)) return null;
  return t('marker.gpsAccuracy', { amount: Math.ceil(fix.accuracy) });
}

export function GpsStep({ standing }: { standing: Standing }): ReactNode {
  const { t } = useTranslation();
  const { cancel, settle } = standing;
  return (
    <>
      <Prompt
        picture={<ActivityIndicator aria-hidden size="large" color={colour.leaf} />}
        text={t('marker.gpsWaiting')}
        detail={useAccuracyText(standing)}
      />
      <Row>
        <Button kind="outlined" label={t('common.cancel')} compact grow onPress={cancel} />
        {settle && (
          <Button kind="outlined" label={t('marker.gpsSettle')} compact grow onPress={settle} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ prompt: { minHeight: size.target } });
