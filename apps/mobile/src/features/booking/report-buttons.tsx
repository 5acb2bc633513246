import {
  countCharacters,
  LIMITS,
  mayReport,
  REPORT_KINDS,
  type ReportKind,
  type Side,
} from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Scaling from 'lucide-react-native/icons/scaling';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation, useWords } from '@/i18n';
import { ConfirmSheet, ListRow, TextField, type IconShape } from '@/ui';
import { bookingsApi } from './bookings-api';

const ICONS: Record<ReportKind, IconShape> = {
  asked_more_money: HandCoins,
  field_bigger: Scaling,
  problem: TriangleAlert,
};

interface ReportSheetProps {
  booking: Booking;
  kind: ReportKind;
  onClose: () => void;
}

export function ReportSheet({ booking, kind, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const [report, { isLoading, error }] = bookingsApi.useReportMutation();
  const [note, setNote] = useState('');
  const send = async (): Promise<void> => {
    const { data } = await report({ id: booking.id, kind, note });
    if (data) onClose();
  };
  // A cancelled booking has nothing to pay, and no land to work.
  const advice =
    booking.status !== 'cancelled' && t(`booking.report.${kind}`, { total: booking.total });
  const promise = kind !== 'problem' && t(`booking.report.unseen.${kind}`);
  return (
    <ConfirmSheet
      visible
      title={t(`booking.reason.${kind}`)}
      message={[advice, promise].filter(Boolean).join(' ')}
      confirmLabel={t('booking.report.send')}
      busy={isLoading}
      disabled={countCharacters(note) > LIMITS.textCharacters}
      error={error && words.failure(error)}
      onConfirm={() => void send()}
      onClose={onClose}
    >
      <TextField
        multiline
        label={t('booking.report.note')}
        hint={t('common.optional')}
        value={note}
        onChangeText={setNote}
        maxCharacters={LIMITS.textCharacters}
      />
    </ConfirmSheet>
  );
}

/** A row for each thing that this side can tell the office now. None of them changes the total. */
export function ReportButtons({ booking, side }: { booking: Booking; side: Side }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState<ReportKind | null>(null);
  const kinds = REPORT_KINDS.filter(
    (kind) =>
      mayReport(booking.status, side, kind) && (kind !== 'field_bigger' || booking.unit === 'acre'),
  );
  return (
    <>
      {kinds.map((kind) => {
        const isSent = booking.myReports.includes(kind);
        return (
          <ListRow
            key={kind}
            icon={isSent ? CircleCheck : ICONS[kind]}
            label={t(`booking.reason.${kind}`)}
            detail={t(isSent ? 'booking.report.sent' : 'booking.report.open')}
            onPress={isSent ? undefined : () => setOpen(kind)}
          />
        );
      })}
      {open && <ReportSheet booking={booking} kind={open} onClose={() => setOpen(null)} />}
    </>
  );
}
