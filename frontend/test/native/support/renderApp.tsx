import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { beginDemo } from '@/lib/session';
import { currentWorkspace, useAccount } from '@/store/account';

export const USUAL_NOW = '2027-03-04T10:00:00.000Z';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(USUAL_NOW), doNotFake: ['nextTick', 'queueMicrotask'] });
});

afterEach(() => {
  useAccount.getState().workspace?.close();
  useAccount.setState({ workspace: null, isRestored: false, returnTo: null });
});

/** Renders the real app at a link. Timers are fake, and `findBy` and `waitFor` move them on. */
export async function renderRoutes(path = '/') {
  render(<ExpoRoot context={getMockContext('./app')} location={path} />);
  await act(async () => undefined);
}

/** The same, signed in as the sample team's Lead on the stand-in. */
export async function renderApp(path = '/') {
  await beginDemo();
  await renderRoutes(path);
  return currentWorkspace();
}
