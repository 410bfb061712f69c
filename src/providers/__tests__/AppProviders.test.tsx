import { render, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { pressButton, runAndFlush } from '../../../dev/testing/renderApp';
import { Text } from '../../components/ui/Text';
import { AppProviders } from '../AppProviders';

async function renderProviders(services, content = <Text>Content</Text>) {
  render(<AppProviders services={services}>{content}</AppProviders>);
  await runAndFlush();
}

async function createServicesWithNewerSchema() {
  const services = await createTestServices();
  services.database.run(
    sql`INSERT INTO __drizzle_migrations (hash, created_at) VALUES ('', 9999999999999)`,
  );
  return services;
}

afterEach(() => jest.restoreAllMocks());

test('asks for an update when the database has a newer schema', async () => {
  await renderProviders(await createServicesWithNewerSchema());

  expect(screen.getByRole('heading', { name: 'Update Ridgenote' })).toBeOnTheScreen();
});

test('does not write to a database with a newer schema', async () => {
  const services = await createServicesWithNewerSchema();
  const countChanges = () => services.database.values(sql`SELECT total_changes()`);
  const expectedChanges = countChanges();

  await renderProviders(services);

  expect(countChanges()).toEqual(expectedChanges);
});

test('Try again opens a database that failed to open', async () => {
  const services = await createTestServices();
  jest.spyOn(services, 'openDatabase').mockImplementationOnce(() => {
    throw new Error('disk I/O error');
  });
  await renderProviders(services);

  await pressButton('Try again');

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

describe('when rendering throws', () => {
  async function renderFailure() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = await createTestServices();
    function FailingComponent() {
      throw new Error('render failed');
    }
    await renderProviders(services, <FailingComponent />);
    return services;
  }

  test('shows the error screen', async () => {
    await renderFailure();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  test('reports the error', async () => {
    const { crashReporter } = await renderFailure();

    expect(crashReporter.reports).toEqual([
      { error: new Error('render failed'), operation: 'render' },
    ]);
  });
});
