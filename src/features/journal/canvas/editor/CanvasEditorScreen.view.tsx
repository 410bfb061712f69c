import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Screen } from '../../../../components/common/Screen';
import type { Canvas } from '../../../../database/schema/canvases';
import type { MediaAsset } from '../../../../database/schema/mediaAssets';
import { MediaPickerSheet } from '../../../media/components/MediaPickerSheet';
import { ReadOnlyBanner } from '../../../subscription/components/ReadOnlyBanner';
import type { RefreshThumbnail } from '../../hooks/useThumbnails';
import { PageResourcesContext, type PageResources } from '../rendering/PageResources';
import { useCanvasEditorStyles } from './CanvasEditorScreen.styles';
import { BackgroundSheet } from './components/BackgroundSheet';
import { CanvasSurface } from './components/CanvasSurface';
import { EditorHeader } from './components/EditorHeader';
import { EditorMenu } from './components/EditorMenu';
import { EditorNotices } from './components/EditorNotices';
import { InkSheet } from './components/InkSheet';
import { StyleStrip } from './components/StyleStrip';
import { TextSheet } from './components/TextSheet';
import { ToolRow } from './components/ToolRow';
import type { BackgroundChoice } from './hooks/useBackground';
import { EditorContext, type Editor } from './state/editor';
import { insertImage } from './state/insertCommands';

export type EditorSheet = 'menu' | 'inks' | 'background' | MediaAsset['kind'];

export type PageLimit = 'activeTrips' | 'canvases';

export interface CanvasEditorScreenViewProps {
  editor: Editor;
  resources: PageResources;
  dayLabel: string;
  /** The free limit that makes the page read-only. */
  exceededLimit: PageLimit | null;
  unreadableCount: number;
  momentsCanvases: readonly Canvas[];
  sheet: EditorSheet | null;
  onSheetChange(sheet: EditorSheet | null): void;
  onRefreshThumbnail: RefreshThumbnail | undefined;
  onToggleDotGrid(): void;
  onSelectBackground(choice: BackgroundChoice): void;
  onEditDetails(): void;
  onExport(): void;
  onDelete(): void;
  onUpgrade(limit: PageLimit): void;
  onBack(): void;
}

function OpenSheet(props: CanvasEditorScreenViewProps): ReactNode {
  const { editor, resources, momentsCanvases, sheet, onEditDetails, onExport, onDelete } = props;
  const closeSheet = (): void => props.onSheetChange(null);

  switch (sheet) {
    case null:
      return null;
    case 'menu':
      return (
        <EditorMenu
          onEditDetails={onEditDetails}
          onExport={onExport}
          onDelete={onDelete}
          onClose={closeSheet}
        />
      );
    case 'inks':
      return <InkSheet onClose={closeSheet} />;
    case 'background':
      return (
        <BackgroundSheet
          canvas={editor.canvas}
          momentsCanvases={momentsCanvases}
          resources={resources}
          onRefreshThumbnail={props.onRefreshThumbnail}
          onSelect={choice => {
            closeSheet();
            props.onSelectBackground(choice);
          }}
          onClose={closeSheet}
        />
      );
    case 'photo':
    case 'mapSnapshot':
      return (
        <MediaPickerSheet
          tripId={editor.canvas.tripId}
          kind={sheet}
          onSelect={media => {
            closeSheet();
            insertImage(editor, media);
          }}
          onClose={closeSheet}
        />
      );
  }
}

export function CanvasEditorScreenView(props: CanvasEditorScreenViewProps): ReactNode {
  const { editor, resources, dayLabel, exceededLimit, unreadableCount, onSheetChange } = props;
  const styles = useCanvasEditorStyles();
  const textTarget = useStore(editor.store, state => state.textTarget);
  const openInks = (): void => onSheetChange('inks');

  return (
    <EditorContext value={editor}>
      <Screen background="card">
        <EditorHeader
          dayLabel={dayLabel}
          onBack={props.onBack}
          onOpenMenu={() => onSheetChange('menu')}
        />
        <EditorNotices unreadableCount={unreadableCount} />
        <View style={styles.pageArea}>
          <PageResourcesContext value={resources}>
            <CanvasSurface />
          </PageResourcesContext>
        </View>
        {exceededLimit ? (
          <ReadOnlyBanner
            limit={exceededLimit}
            onUpgrade={() => props.onUpgrade(exceededLimit)}
            style={styles.readOnlyBanner}
          />
        ) : (
          <>
            <StyleStrip onOpenInks={openInks} onToggleDotGrid={props.onToggleDotGrid} />
            <ToolRow
              onOpenInks={openInks}
              onPickMedia={onSheetChange}
              onPickBackground={() => onSheetChange('background')}
            />
          </>
        )}
      </Screen>
      <OpenSheet {...props} />
      {textTarget && <TextSheet target={textTarget} />}
    </EditorContext>
  );
}
