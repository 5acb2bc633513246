export { OnboardingScreen as default } from '@/features/driver-onboarding/onboarding-screen';
