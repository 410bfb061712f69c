import type { LucideIcon } from 'lucide-react-native';
import Eraser from 'lucide-react-native/icons/eraser';
import ImageIcon from 'lucide-react-native/icons/image';
import MapIcon from 'lucide-react-native/icons/map';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MoonStar from 'lucide-react-native/icons/moon-star';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import Signature from 'lucide-react-native/icons/signature';
import Star from 'lucide-react-native/icons/star';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Canvas } from '../../../../../database/schema/canvases';
import type { MediaAsset } from '../../../../../database/schema/mediaAssets';
import { spacing } from '../../../../../theme/tokens';
import { isPenTool, type Tool } from '../../model/drag';
import { useEditor, useEditorState } from '../state/editor';
import { insertLinedPanel } from '../state/insertCommands';
import { selectTool } from '../state/styleCommands';
import { BRUSH_OPTIONS } from './BrushPicker';
import { ToolButton } from './ToolButton';

const TOOL_OPTIONS: Record<Tool, { icon: LucideIcon; label: string }> = {
  select: { icon: MousePointer2, label: 'Select' },
  pen: { icon: Pencil, label: 'Pen' },
  eraser: { icon: Eraser, label: 'Eraser' },
  ruler: { icon: Ruler, label: 'Ruler' },
  text: { icon: Type, label: 'Text' },
  arrow: { icon: MoveUpRight, label: 'Arrow' },
  callout: { icon: MessageSquare, label: 'Callout' },
  star: { icon: Star, label: 'Star' },
  smoothingPen: { icon: Signature, label: 'Smooth' },
};

const CANVAS_TOOLS: Record<Canvas['type'], readonly Tool[]> = {
  moments: ['select', 'pen', 'eraser', 'ruler', 'text'],
  shapes: ['select', 'arrow', 'callout', 'star', 'smoothingPen', 'text'],
};

interface ToolRowProps {
  onOpenInks(): void;
  onPickMedia(kind: MediaAsset['kind']): void;
  onPickBackground(): void;
}

export function ToolRow({ onOpenInks, onPickMedia, onPickBackground }: ToolRowProps): ReactNode {
  const editor = useEditor();
  const activeTool = useEditorState(state => state.tool);
  const brush = useEditorState(state => state.brush);

  function renderTool(tool: Tool): ReactNode {
    const { icon, label } = TOOL_OPTIONS[tool];
    const hasOptions = tool === activeTool && isPenTool(tool);
    return (
      <ToolButton
        key={tool}
        icon={isPenTool(tool) && brush !== 'pen' ? BRUSH_OPTIONS[brush].icon : icon}
        label={label}
        isSelected={tool === activeTool}
        hasOptions={hasOptions}
        onPress={hasOptions ? onOpenInks : () => selectTool(editor, tool)}
      />
    );
  }

  return (
    <View role="toolbar" aria-label="Tools" style={styles.row}>
      {CANVAS_TOOLS[editor.canvas.type].map(renderTool)}
      {editor.canvas.type === 'moments' ? (
        <>
          <ToolButton icon={ImageIcon} label="Photo" onPress={() => onPickMedia('photo')} />
          <ToolButton icon={MapIcon} label="Map" onPress={() => onPickMedia('mapSnapshot')} />
          <ToolButton icon={NotepadText} label="Lines" onPress={() => insertLinedPanel(editor)} />
        </>
      ) : (
        <ToolButton icon={MoonStar} label="Background" onPress={onPickBackground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: spacing.xs, paddingTop: 6 },
});
