import { SplashScreen } from 'expo-router';

export { AppRoot as default } from '@/components/shell/AppRoot';
export { CrashedPage as ErrorBoundary } from '@/components/shell/DeadEnds';

void SplashScreen.preventAutoHideAsync();
