import { SECOND } from '@farm/shared';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { useConnection, useServerNow } from '@/api';
import { selectBookings } from '@/features/booking/bookings-store';
import { useTranslation } from '@/i18n';
import { useAppSelector } from '@/store';
import { EmptyState, QueryView, SkeletonCards, Text } from '@/ui';
import { RequestCard } from './request-card';
import { useListRequestsQuery } from './requests-api';
import { selectHeldRequests } from './requests-slice';
import { useAccepting } from './use-accepting';

function NoRequests(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={useListRequestsQuery()} skeleton={<SkeletonCards count={1} height={240} />}>
      {() => (
        <EmptyState
          icon={Radar}
          title={t('driver.requests.noneTitle')}
          message={t('driver.requests.noneMessage')}
        />
      )}
    </QueryView>
  );
}

/** The requests that an online driver can answer. */
export function RequestList(): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow(5 * SECOND);
  const hasNetwork = useConnection() !== 'offline';
  const { attempt, accept } = useAccepting();
  const isSending = attempt !== null && attempt.failure === null;

  const ownBookings = useAppSelector(selectBookings);
  const shown = useAppSelector(selectHeldRequests).filter(
    ({ request }) =>
      Date.parse(request.searchEndsAt) > now && !ownBookings.some(({ id }) => id === request.id),
  );
  if (attempt && !shown.some(({ request }) => request.id === attempt.request.id)) {
    shown.unshift({ request: attempt.request, heardAt: 0, isGone: false });
  }
  if (shown.length === 0) return <NoRequests />;

  return (
    <>
      <Text variant="section" heading>
        {t('driver.requests.title')}
      </Text>
      {shown.map(({ request, isGone }) => {
        const own = attempt?.request.id === request.id ? attempt : null;
        return (
          <RequestCard
            key={request.id}
            request={request}
            now={now}
            isGone={isGone && !own}
            isAccepting={own !== null && isSending}
            failure={own?.failure ?? null}
            canAnswer={hasNetwork && !isSending}
            onAccept={() => void accept(request)}
          />
        );
      })}
    </>
  );
}
