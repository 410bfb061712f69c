import type { MediaAsset } from '../../../database/schema/mediaAssets';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useServices } from '../../../services/ServicesContext';
import { EXPORTS_DIRECTORY } from '../../../utils/cachePaths';
import { buildFileName } from '../../../utils/fileNames';
import { MEDIA_KIND_LABELS } from '../utils/mediaLabels';

export function useShareMedia(): (asset: MediaAsset) => Promise<void> {
  const { files, share } = useServices();
  const showErrorToast = useErrorToast();

  return async function shareMedia(asset): Promise<void> {
    const fileName = buildFileName(asset.caption || MEDIA_KIND_LABELS[asset.kind], 'jpg');
    const cachePath = files.getCachePath(`${EXPORTS_DIRECTORY}/${fileName}`);
    try {
      await files.copyFile(files.getDocumentPath(asset.localPath), cachePath);
      await share.shareFile(cachePath, 'image/jpeg');
    } catch (error) {
      showErrorToast(error, {
        operation: 'shareMedia',
        message: 'Couldn’t share this image.',
        retry: () => shareMedia(asset),
      });
    }
  };
}
