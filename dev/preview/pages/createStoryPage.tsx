import type { ReactNode } from 'react';
import { create } from 'zustand';
import type { Services } from '../../../src/services/services';
import { listStories, StoryFrame, type Story, type StoryModule } from '../../fixtures/stories';
import { createTransientServices } from '../services/createTransientServices';

declare global {
  interface Window {
    /** Lets the screenshot script switch stories without loading the page again. */
    storyBrowser: { storyIds: string[]; showStory(storyId: string | null): Promise<void> };
  }
}

const storyFiles = require.context('../../../src', true, /\.stories\.tsx$/);
const stories = storyFiles.keys().flatMap(path => listStories(storyFiles<StoryModule>(path)));
const useSelection = create<{ story?: Story; services?: Services }>(() => ({}));

async function showStory(storyId: string | null): Promise<void> {
  useSelection.setState({
    story: stories.find(story => story.id === storyId),
    services: await createTransientServices(),
  });
}

function StoryPage(): ReactNode {
  const { story, services } = useSelection();
  if (story && services) {
    return (
      <main key={story.id} className="phone" data-story={story.id}>
        <StoryFrame story={story} services={services} />
      </main>
    );
  }
  return (
    <ul className="story-index">
      {stories.map(({ id }) => (
        <li key={id}>
          <a href={`?story=${id}`}>{id}</a>
        </li>
      ))}
    </ul>
  );
}

/** Returns the story named by `?story=ID`, or an index of all stories. */
export async function createStoryPage(): Promise<ReactNode> {
  await showStory(new URLSearchParams(location.search).get('story'));
  window.storyBrowser = { storyIds: stories.map(story => story.id), showStory };
  return <StoryPage />;
}
