import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Gives Android's Back to `onBack` while this screen is in front. With null, it goes back as usual. */
export function useHardwareBack(onBack: (() => void) | null): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (!onBack) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!navigation?.isFocused()) return false;
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [navigation, onBack]);
}
