import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { StoredImage } from '../../../../components/common/StoredImage';
import type { MediaAsset } from '../../../../database/schema/mediaAssets';
import { canvasColors, fonts, themes } from '../../../../theme/tokens';
import { layOutImage } from '../model/elementLayout';
import type { CanvasElement } from '../model/elements';
import { isLightColor } from './colors';
import { Handwriting } from './Handwriting';
import { usePageResources } from './PageResources';
import { getPaperShadow } from './viewStyles';

const { graphite, white } = canvasColors.inks;
// A page looks the same in both themes.
const { muted, raised } = themes.light.colors;
const MEDIA_LABELS = { photo: 'Photo', mapSnapshot: 'Map snapshot' };
/** The map's attribution starts at the bottom left corner and spans up to this fraction of the width. */
const ATTRIBUTION_WIDTH_RATIO = 0.85;

/** A photo fills any frame. A snapshot stops growing before a narrow one would crop its attribution. */
function getMaxImageHeight(media: MediaAsset, visibleWidth: number): number | undefined {
  const maxWidth = visibleWidth / ATTRIBUTION_WIDTH_RATIO;
  return media.kind === 'mapSnapshot' ? (maxWidth * media.height) / media.width : undefined;
}

function Placeholder({ message, scale }: { message: string; scale: number }): ReactNode {
  return (
    <View style={styles.placeholder}>
      <ImageOff color={muted} size={22 * scale} strokeWidth={1.5} />
      <Text allowFontScaling={false} style={[styles.message, { fontSize: 15 * scale }]}>
        {message}
      </Text>
    </View>
  );
}

interface FramedImageProps {
  image: CanvasElement<'image'>;
  scale: number;
}

export function FramedImage({ image, scale }: FramedImageProps): ReactNode {
  const { mediaAssets, onImageDisplay, onImageError } = usePageResources();
  const [hasFailed, setHasFailed] = useState(false);
  const { mediaId, borderWidth, borderColor } = image.payload;
  const media = mediaAssets.find(asset => asset.id === mediaId);
  const { caption, footerHeight } = layOutImage(image);
  const label = media ? MEDIA_LABELS[media.kind] : 'Deleted photo';
  const border = borderWidth * scale;
  const visibleWidth = image.width * scale - 2 * border;

  return (
    <View
      accessible
      role="img"
      aria-label={caption ? `${label}: ${image.payload.caption}` : label}
      style={[styles.fill, { backgroundColor: borderColor, boxShadow: getPaperShadow(scale) }]}
    >
      <View style={[styles.imageArea, { marginTop: border, marginHorizontal: border }]}>
        {media && !hasFailed ? (
          <StoredImage
            path={media.localPath}
            cachePolicy="memory"
            contentPosition={media.kind === 'mapSnapshot' ? 'bottom left' : 'center'}
            onDisplay={() => onImageDisplay?.(image.id)}
            onError={() => {
              setHasFailed(true);
              onImageError?.();
            }}
            style={[styles.fill, { maxHeight: getMaxImageHeight(media, visibleWidth) }]}
          />
        ) : (
          <Placeholder message={media ? 'Can’t show photo' : 'Photo deleted'} scale={scale} />
        )}
      </View>
      <View style={[styles.footer, { height: footerHeight * scale }]}>
        {caption && (
          <Handwriting
            block={caption}
            width={image.width}
            color={isLightColor(borderColor) ? graphite : white}
            scale={scale}
            align="center"
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  imageArea: { flex: 1, justifyContent: 'center' },
  footer: { justifyContent: 'center' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: raised,
  },
  message: {
    alignSelf: 'stretch',
    textAlign: 'center',
    fontFamily: fonts.handwriting,
    color: muted,
  },
});
