import type { Meta, StoryObj } from '@storybook/react';
import { useState, type ReactNode } from 'react';
import { buildElement, PEN_STYLE } from '../../../../../dev/fixtures/canvasElements';
import { SampleCanvases, withSampleJournal } from '../../../../../dev/fixtures/journalStories';
import { buildCanvas, TRIP_ID } from '../../../../../dev/fixtures/records';
import { createCallbacks, withPreparation } from '../../../../../dev/fixtures/storyHelpers';
import { useDatabase } from '../../../../database/DatabaseContext';
import { listCanvases, updateCanvas } from '../../../../database/repositories/canvases';
import type { Canvas } from '../../../../database/schema/canvases';
import { canvasColors } from '../../../../theme/tokens';
import { getCanvasImagePath } from '../../../../utils/tripPaths';
import { useMediaAssets } from '../../../media/hooks/useMediaAssets';
import { useCanvases } from '../../hooks/useCanvases';
import { useLinedSettings } from '../../hooks/useLinedSettings';
import { readElements } from '../canvasContent';
import { createCallout, createImage, createLine } from '../model/createElements';
import type { CanvasElement, ElementDraft, ElementKind } from '../model/elements';
import { getCenter, PAGE_RECT } from '../model/geometry';
import {
  CanvasEditorScreenView,
  type CanvasEditorScreenViewProps,
} from './CanvasEditorScreen.view';
import { createEditorStore, type Editor, type EditorState } from './state/editor';

const SHAPES_TITLE = 'Stars over Golden Lakes';
const SAMPLE_SNAPSHOT = { id: `${TRIP_ID}-map`, width: 600, height: 800 };

interface SampleEditorProps extends Partial<CanvasEditorScreenViewProps> {
  sampleTitle: string;
  canvasChanges?: Partial<Canvas>;
  /** Replaces the sample's elements. */
  drafts?: ElementDraft[];
  hasLinedPanelAccess?: boolean;
  hasMedia?: boolean;
  getState?(elements: CanvasElement[]): Partial<EditorState>;
}

/** A working editor on a page of the sample trip. Its edits are not written. */
function SampleEditor({
  sampleTitle,
  canvasChanges,
  drafts,
  hasLinedPanelAccess = true,
  hasMedia = true,
  getState,
  ...viewProps
}: SampleEditorProps): ReactNode {
  const database = useDatabase();
  const canvases = useCanvases(TRIP_ID);
  const mediaAssets = useMediaAssets(TRIP_ID);
  const linedSettings = useLinedSettings();
  const [sheet, setSheet] = useState(viewProps.sheet ?? null);
  const [editor] = useState((): Editor => {
    const canvas = buildCanvas({
      ...canvases.find(({ title }) => title === sampleTitle),
      ...canvasChanges,
    });
    const elements = drafts?.map(buildElement) ?? readElements(database, canvas.id).elements;
    const store = createEditorStore(canvas, elements);
    store.setState(getState?.(elements) ?? {});
    return {
      store,
      canvas,
      lineSpacing: linedSettings.spacing,
      isReadOnly: Boolean(viewProps.exceededLimit),
      hasLinedPanelAccess,
      createId: () => crypto.randomUUID(),
      saveEdits: () => true,
      ...createCallbacks('promptPanelUpgrade', 'openLinedStationery'),
    };
  });

  return (
    <CanvasEditorScreenView
      editor={editor}
      resources={{ mediaAssets: hasMedia ? mediaAssets : [], linedSettings }}
      dayLabel="Day 3"
      exceededLimit={null}
      unreadableCount={0}
      momentsCanvases={canvases.filter(({ type }) => type === 'moments')}
      onRefreshThumbnail={undefined}
      {...createCallbacks(
        'onToggleDotGrid',
        'onSelectBackground',
        'onEditDetails',
        'onExport',
        'onDelete',
        'onUpgrade',
        'onBack',
      )}
      {...viewProps}
      sheet={sheet}
      onSheetChange={setSheet}
    />
  );
}

function selectKind(kind: ElementKind, startIndex = 0, count = 1): SampleEditorProps['getState'] {
  return elements => ({
    tool: 'select',
    selection: elements
      .filter(element => element.kind === kind)
      .slice(startIndex, startIndex + count),
  });
}

const meta = {
  title: 'Canvas/Editor',
  component: SampleEditor,
  decorators: withSampleJournal,
  args: { sampleTitle: 'To Mowich Lake' },
} satisfies Meta<typeof SampleEditor>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Empty: Story = { args: { drafts: [] } };

export const PhotoSelected: Story = { args: { getState: selectKind('image') } };

export const PanelSelected: Story = { args: { getState: selectKind('linedPanel') } };

export const PanelLocked: Story = {
  args: { getState: selectKind('linedPanel'), hasLinedPanelAccess: false },
};

export const Typing: Story = {
  args: {
    getState: elements => ({ textTarget: elements.find(element => element.kind === 'linedPanel') }),
  },
};

export const TypingCaption: Story = {
  args: {
    getState: elements => ({ textTarget: elements.find(element => element.kind === 'image') }),
  },
};
export const Erasing: Story = { args: { getState: () => ({ tool: 'eraser' }) } };
export const Inks: Story = { args: { sheet: 'inks' } };

export const Menu: Story = { args: { sheet: 'menu' } };

export const SaveFailed: Story = {
  args: { getState: elements => ({ unsavedEdits: [{ removed: [], added: elements }] }) },
};

export const MissingContent: Story = { args: { unreadableCount: 1, hasMedia: false } };

export const ReadOnly: Story = {
  args: {
    sampleTitle: 'Creek crossings',
    canvasChanges: { title: 'Every creek that we crossed between Longmire and Mowich Lake' },
    exceededLimit: 'canvases',
  },
};

export const ReadOnlyMenu: Story = { args: { ...ReadOnly.args, sheet: 'menu' } };

export const Shapes: Story = {
  args: { sampleTitle: SHAPES_TITLE, getState: () => ({ tool: 'star' }) },
};

export const ShapesEmpty: Story = { args: { sampleTitle: SHAPES_TITLE, drafts: [] } };

export const StarsSelected: Story = {
  args: { sampleTitle: SHAPES_TITLE, getState: selectKind('star', 1, 3) },
};

export const CalloutSelected: Story = {
  args: { sampleTitle: SHAPES_TITLE, getState: selectKind('callout') },
};
export const ShapesOverMap: Story = {
  args: {
    sampleTitle: SHAPES_TITLE,
    canvasChanges: { backgroundType: 'none' },
    drafts: [
      createImage(SAMPLE_SNAPSHOT, getCenter(PAGE_RECT), 340, { caption: 'Resupply plan' }),
      createCallout(
        { x: 160, y: 62, width: 174, height: 60 },
        { x: 158, y: 134 },
        'Food cache here!',
        PEN_STYLE,
      ),
      createLine(
        'arrow',
        { x: 290, y: 430 },
        { x: 166, y: 372 },
        { ...PEN_STYLE, color: canvasColors.inks.rust },
      ),
    ],
    getState: () => ({ tool: 'arrow' }),
  },
};

export const BackgroundsWithoutMoments: Story = {
  args: { sampleTitle: SHAPES_TITLE, drafts: [], sheet: 'background', momentsCanvases: [] },
};
export const Backgrounds: Story = {
  args: { sampleTitle: SHAPES_TITLE, sheet: 'background' },
  // The picker lists no Shapes page, so the story must not wait for that page's thumbnail.
  decorators: withPreparation(async services => {
    const database = services.openDatabase();
    for (const { id } of listCanvases(database, TRIP_ID).filter(({ type }) => type === 'shapes')) {
      updateCanvas(database, id, { thumbnailPath: getCanvasImagePath(TRIP_ID, id) });
    }
  }),
  render: args => (
    <SampleCanvases>
      {(_canvases, refreshThumbnail) => (
        <SampleEditor {...args} onRefreshThumbnail={refreshThumbnail} />
      )}
    </SampleCanvases>
  ),
};
