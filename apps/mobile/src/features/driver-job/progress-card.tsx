import type { Booking } from '@farm/shared/contracts';
import { colour, size } from '@farm/shared/tokens';
import Slider from '@react-native-community/slider';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { takeStep } from '@/features/job-queue';
import { useTranslation } from '@/i18n';
import { useAppDispatch } from '@/store';
import { Button, Card, Column, Row, Text } from '@/ui';
import { ProgressRing } from '@/ui/progress-ring';

const SLIDER_STEP = 5;
const BUTTON_STEP = 10;

/** The slider, and a button for a thumb that cannot hold still. */
export function ProgressCard({ job: { id, progressPct } }: { job: Booking }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [dragged, setDragged] = useState(0);
  const percent = Math.max(dragged, progressPct);
  const label = t('driver.job.progress');

  const record = (next: number): void => {
    dispatch(takeStep(id, { action: 'progress', progressPct: Math.min(Math.round(next), 100) }));
    setDragged(0);
  };

  return (
    <Card>
      <Row gap="md">
        <ProgressRing percent={percent} size={88}>
          <Text variant="section" testID="job-progress">
            {t('driver.job.percent', { percent })}
          </Text>
        </ProgressRing>
        <Column grow>
          <Text variant="cardTitle">{label}</Text>
          <Text variant="small" tone="muted">
            {t('driver.job.progressHint')}
          </Text>
        </Column>
      </Row>
      <Slider
        tapToSeek
        accessibilityLabel={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        maximumValue={100}
        lowerLimit={progressPct}
        step={SLIDER_STEP}
        value={progressPct}
        thumbSize={size.target / 1.5}
        thumbTintColor={colour.action}
        minimumTrackTintColor={colour.leaf}
        maximumTrackTintColor={colour.textMuted}
        style={styles.slider}
        onValueChange={setDragged}
        onSlidingComplete={record}
      />
      <Button
        compact
        kind="outlined"
        icon={Plus}
        label={t('driver.job.addPercent', { percent: BUTTON_STEP })}
        disabled={progressPct === 100}
        onPress={() => record(progressPct + BUTTON_STEP)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ slider: { height: size.target } });
