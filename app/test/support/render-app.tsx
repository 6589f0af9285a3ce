import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRoot } from '../../src/app-root';

const ROUTES_DIRECTORY = path.join(__dirname, '../../src/routes');

/** Does for jest what Metro's `require.context` does for a bundle. */
function createRouteContext() {
  const routeKeys = readdirSync(ROUTES_DIRECTORY, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => `./${file}`);
  return Object.assign((key) => jest.requireActual(path.join(ROUTES_DIRECTORY, key)), {
    keys: () => routeKeys,
    resolve: (key) => key,
    id: 'routes',
  });
}

export function renderApp(services, location = '/') {
  return render(<AppRoot services={services} context={createRouteContext()} location={location} />);
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
