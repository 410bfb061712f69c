import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import {
  insertCanvasElements,
  listCanvasElements,
} from '../../../src/database/repositories/canvasElements';
import { CanvasEditorScreen } from '../../../src/features/journal/canvas/editor/CanvasEditorScreen';
import { createStroke } from '../../../src/features/journal/canvas/model/createElements';
import { convertToPage, getFitViewport } from '../../../src/features/journal/canvas/model/viewport';
import type { RootStackParamList } from '../../../src/navigation/types';
import { AppProviders } from '../../../src/providers/AppProviders';
import { buildElementRows, PEN_STYLE } from '../../fixtures/canvasElements';
import { buildCanvas, buildTrip } from '../../fixtures/records';
import { applySeed } from '../../fixtures/seed';
import { createTransientServices } from '../services/createTransientServices';

type ScreenStroke = [x: number, y: number][];

declare global {
  interface Window {
    /** Lets an external harness replay the same handwriting on this editor and on others. */
    canvasBenchmark: {
      /** Stores `strokes` in SQLite, which is where the editor opens a page from. */
      createDocument(strokes: ScreenStroke[]): Promise<string>;
      openDocument(): void;
      serializeDocument(): Promise<string>;
      countStrokes(): Promise<number>;
    };
  }
}

/** Stands in for a phone's status bar, and centers the page in the window as the harness expects. */
const TOP_INSET = 56;

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Returns the real editor on one Moments page, mounted when the harness opens the document. */
export async function createCanvasBenchmarkPage(): Promise<ReactNode> {
  const canvas = buildCanvas();
  const useIsOpen = create(() => false);
  const servicesPromise = createTransientServices();
  const databasePromise = servicesPromise.then(services => {
    applySeed(services, { trips: [buildTrip()], canvases: [canvas] });
    return services.openDatabase();
  });

  async function serializeDocument(): Promise<string> {
    return JSON.stringify(listCanvasElements(await databasePromise, canvas.id));
  }

  // The harness looks for this as soon as the page has loaded, so it precedes the first await.
  window.canvasBenchmark = {
    serializeDocument,
    async createDocument(strokes) {
      const viewport = getFitViewport({ width: window.innerWidth, height: window.innerHeight });
      const drafts = strokes.map(stroke =>
        createStroke(
          stroke.map(([x, y]) => convertToPage(viewport, { x, y })),
          PEN_STYLE,
          viewport.scale,
        ),
      );
      insertCanvasElements(await databasePromise, buildElementRows(canvas.id, drafts));
      return serializeDocument();
    },
    openDocument: () => useIsOpen.setState(true),
    countStrokes: async () => listCanvasElements(await databasePromise, canvas.id).length,
  };

  function EditorStack(): ReactNode {
    return (
      useIsOpen() && (
        <NavigationContainer documentTitle={{ enabled: false }}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name="CanvasEditor"
              component={CanvasEditorScreen}
              initialParams={{ tripId: canvas.tripId, canvasId: canvas.id }}
            />
          </Stack.Navigator>
        </NavigationContainer>
      )
    );
  }

  return (
    <main className="phone" style={{ boxSizing: 'border-box', paddingTop: TOP_INSET }}>
      <AppProviders services={await servicesPromise}>
        <EditorStack />
      </AppProviders>
    </main>
  );
}
