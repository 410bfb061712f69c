import { render, screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { listStories, StoryFrame } from '../../dev/fixtures/stories';
import { createTestServices } from '../../dev/testing/createTestServices';
import { runAndFlush } from '../../dev/testing/renderApp';

// Storybook resets `navigator.clipboard` after each test, and Node 20 has no `navigator`.
globalThis.navigator ??= {};

const sourceDirectory = path.resolve(__dirname, '..');
const stories = readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
  .filter(filePath => filePath.endsWith('.stories.tsx'))
  .flatMap(filePath => listStories(jest.requireActual(path.join(sourceDirectory, filePath))));

test.each(stories)('renders the story $id', async story => {
  const services = await createTestServices();

  render(<StoryFrame story={story} services={services} />);
  await runAndFlush();
  await waitFor(() => expect(screen.queryByTestId('story-pending')).toBeNull());

  expect(services.crashReporter.reports).toEqual([]);
});
