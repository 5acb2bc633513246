import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Column, ListRow, Sheet } from '@/ui';

/** The owners' names and licences, as they ask to be credited. */
const CREDITS = [
  ['villages', 'GeoNames (geonames.org), CC BY 4.0'],
  ['roads', '© OpenStreetMap contributors, ODbL'],
  ['imagery', '© Mapbox, © Maxar'],
  ['design', 'Inter, Noto Sans (OFL), Lucide (ISC)'],
] as const;

export function CreditsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet visible title={t('account.credits')} onClose={onClose}>
      <Column>
        {CREDITS.map(([subject, credit]) => (
          <ListRow key={subject} label={t(`account.creditFor.${subject}`)} detail={credit} />
        ))}
      </Column>
    </Sheet>
  );
}
