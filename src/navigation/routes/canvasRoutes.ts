import { CanvasEditorScreen } from '../../features/journal/canvas/editor/CanvasEditorScreen';
import type { FeatureRoutes } from './featureRoutes';

export const canvasRoutes: FeatureRoutes = { screens: { CanvasEditor: CanvasEditorScreen } };
