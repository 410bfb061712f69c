import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '../../../../../dev/testing/renderApp';

async function openAbout() {
  const services = await renderApp();
  await pressButton('Settings');
  await pressButton('About');
  return services;
}

test('shows the version', async () => {
  await openAbout();

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

test('links a map source and its license', async () => {
  const { links } = await openAbout();

  await pressControl('link', /OpenStreetMap/);
  await pressControl('link', 'ODbL 1.0');

  expect(links.openedUrls).toEqual([
    'https://www.openstreetmap.org/copyright',
    'https://opendatacommons.org/licenses/odbl/1-0/',
  ]);
});

test('shows the address of a link that no app can open', async () => {
  const { links } = await openAbout();
  links.openUrl = () => Promise.reject(new Error('no activity handles the intent'));

  await pressControl('link', /GeoNames/);

  expect(screen.getByText('Couldn’t open https://www.geonames.org/')).toBeOnTheScreen();
});
