import Files from 'lucide-react-native/icons/files';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import {
  FileImportLayout,
  type FilePromptContent,
} from '../../../../components/common/FileImportLayout';
import type { FileImportState } from '../../../../hooks/useFileImport';
import { RouteImportPreview, type RouteImportPreviewProps } from '../components/RouteImportPreview';
import type { RouteFile } from '../utils/routeFile';

const PROMPT: FilePromptContent = {
  icon: Route,
  title: 'Bring your route',
  message: 'Choose a GPX file to add its waypoints and see distances and climbs along the trail.',
  tips: [
    {
      icon: MapIcon,
      title: 'From your mapping app',
      message: 'Export as GPX from Gaia, CalTopo, AllTrails, Komoot, Garmin or OsmAnd.',
    },
    {
      icon: Files,
      title: 'In separate files?',
      message: 'Import the track first. Waypoints that follow are put in order along it.',
    },
  ],
};

interface RouteImportScreenViewProps extends Omit<RouteImportPreviewProps, 'file'> {
  state: FileImportState<RouteFile>;
  onPickFile(): void;
  onClose(): void;
}

export function RouteImportScreenView({
  state,
  onPickFile,
  onClose,
  ...previewProps
}: RouteImportScreenViewProps): ReactNode {
  return (
    <FileImportLayout
      title="Import route"
      prompt={PROMPT}
      state={state}
      renderPreview={file => <RouteImportPreview {...previewProps} file={file} />}
      onPickFile={onPickFile}
      onClose={onClose}
    />
  );
}
