import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from './support/render-app';
import { createTestServices, createTestUser } from './support/services';

async function startSinglesRound() {
  renderApp(createTestServices(createTestUser({ handicapIndex: 10 })));
  await pressControl('New round');
  await pressControl(/Pine Hollow/);
  await pressControl('Next: players');
  await pressControl('Add a guest');
  await fillField('Name', 'Sam');
  await fillField('Handicap index', '+2,1');
  await pressControl('Add guest');
  await screen.findByRole('button', { name: /Sam/ });
  await pressControl('Next: matches');
  await pressControl('Add a match');
  await pressControl('Save match');
  await screen.findByRole('button', { name: /Alex v Sam/ });
  await pressControl('Next: review');
  await pressControl('Start round');
}

test('a stroke decides a hole with equal gross scores', async () => {
  await startSinglesRound();
  await pressControl('Alex: 4 on hole 1', 'radio');
  await pressControl('Sam: 4 on hole 1', 'radio');
  expect(await screen.findByText('Alex 1 UP thru 1')).toBeOnTheScreen();
});

test('a pick-up is one tap further and loses the hole', async () => {
  await startSinglesRound();
  await pressControl('Sam: 7 on hole 1', 'radio');
  await pressControl('Alex: other score on hole 1', 'radio');
  await pressControl('Picked up');
  expect(await screen.findByText('Sam 1 UP thru 1')).toBeOnTheScreen();
});
