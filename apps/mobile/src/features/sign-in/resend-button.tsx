import { SECOND } from '@farm/shared';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui';

/** An SMS can be this slow, and each send counts against the hour's few. */
const RESEND_AFTER = 30 * SECOND;

interface ResendButtonProps {
  sentAt: number;
  busy: boolean;
  onPress: () => void;
}

export function ResendButton({ sentAt, ...button }: ResendButtonProps): ReactNode {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  const seconds = Math.ceil((RESEND_AFTER - Math.max(0, now - sentAt)) / SECOND);
  const isWaiting = seconds > 0;
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, [isWaiting]);
  const label = isWaiting ? t('account.resendIn', { seconds }) : t('account.resend');
  return <Button kind="plain" icon={RotateCw} label={label} disabled={isWaiting} {...button} />;
}
