import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

it('opens on Today and moves between the tabs', async () => {
  await renderApp();
  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Projects'));
  expect(await screen.findByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
});
