import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

it('goes from Today to the timeline and on to a release, which ships', async () => {
  await renderApp();
  fireEvent.press(await screen.findByText('Timeline'));
  expect(await screen.findByText('Today, 4 March')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('2.4'));
  fireEvent.press(await screen.findByText('Ship'));
  fireEvent.press(await screen.findByText('Ship anyway'));
  expect(await screen.findByText('A shipped release can’t move backward')).toBeOnTheScreen();
});
