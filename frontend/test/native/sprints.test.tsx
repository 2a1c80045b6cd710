import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

it('leads from Projects to the board, where a task is finished and another opens', async () => {
  await renderApp('/projects');
  fireEvent.press(await screen.findByText('Booking API'));
  expect(await screen.findByText('Design Room')).toBeOnTheScreen();
  fireEvent.press((await screen.findAllByText('Board'))[0]!);
  fireEvent.press(await screen.findByText('Doing 1'));
  fireEvent.press(await screen.findByRole('button', { name: 'Finish Publish the delay feed' }));
  fireEvent.press(await screen.findByText('Done 3'));
  fireEvent.press(await screen.findByRole('button', { name: /^Rate limits/ }));
  expect(await screen.findByText('Delete task')).toBeOnTheScreen();
});
