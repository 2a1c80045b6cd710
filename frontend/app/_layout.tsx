import { SplashScreen } from 'expo-router';
import { deferSharedChunk } from '@/lib/sharedChunk';

export { AppRoot as default } from '@/components/shell/AppRoot';
export { CrashedPage as ErrorBoundary } from '@/components/shell/DeadEnds';

deferSharedChunk();
void SplashScreen.preventAutoHideAsync();
