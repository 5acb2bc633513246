import type { User } from '@farm/shared/contracts';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { selectChosenLanguage } from '@/features/language/language-slice';
import { useUser } from '@/features/session';
import { useAppSelector } from '@/store';

function startOf(user: User | null, hasLanguage: boolean): string {
  if (!user) return hasLanguage ? '/sign-in' : '/language';
  if (user.role === 'driver' && !user.driver) return '/onboarding';
  return `/${user.role ?? 'role'}`;
}

/** Goes by the person saved on the phone. If the server then says otherwise, the guards lead back here. */
export function LaunchScreen(): ReactNode {
  const hasLanguage = useAppSelector(selectChosenLanguage) !== null;
  return <Redirect href={startOf(useUser(), hasLanguage)} />;
}
