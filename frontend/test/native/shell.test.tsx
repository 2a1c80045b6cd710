import { fireEvent, screen } from '@testing-library/react-native';
import { systemAlerts } from '@/services/alerts';
import { renderApp } from './support/renderApp';

jest.mock('@notifee/react-native', () => {
  throw new Error('Notifee native module not found.');
});

it('starts and moves between the tabs when importing notifee throws, as it does in Expo Go', async () => {
  await renderApp();
  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Activity'));
  expect(await screen.findByRole('heading', { name: 'Activity' })).toBeOnTheScreen();
  expect(await systemAlerts.show({ id: '1', text: 'Hello', href: '/' })).toBe(false);
});
