import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet } from '../../../../../components/modals/Sheet';
import { SheetList } from '../../../../../components/modals/SheetList';
import { Text } from '../../../../../components/ui/Text';
import { Touchable } from '../../../../../components/ui/Touchable';
import type { Canvas } from '../../../../../database/schema/canvases';
import { useHasLargeText } from '../../../../../hooks/useHasLargeText';
import { createStyles } from '../../../../../theme/createStyles';
import { canvasColors, radii, spacing } from '../../../../../theme/tokens';
import { PageThumbnail } from '../../../components/PageThumbnail';
import type { RefreshThumbnail } from '../../../hooks/useThumbnails';
import type { CanvasContent } from '../../canvasContent';
import { PAGE_RECT } from '../../model/geometry';
import { CanvasPage } from '../../rendering/CanvasPage';
import type { PageResources } from '../../rendering/PageResources';
import type { BackgroundChoice } from '../hooks/useBackground';

const PLAIN_LABELS = { none: 'None', nightSky: 'Night sky' };

interface BackgroundSheetProps {
  canvas: Canvas;
  momentsCanvases: readonly Canvas[];
  resources: PageResources;
  onRefreshThumbnail: RefreshThumbnail | undefined;
  onSelect(choice: BackgroundChoice): void;
  onClose(): void;
}

function PagePreview({ content }: { content: CanvasContent }): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.preview}
    >
      {width > 0 && <CanvasPage content={content} width={width} />}
    </View>
  );
}

function BackgroundTile({
  choice,
  canvas,
  resources,
  onRefreshThumbnail,
  onSelect,
}: BackgroundSheetProps & { choice: BackgroundChoice }): ReactNode {
  const styles = useStyles();
  const isPlain = typeof choice === 'string';
  const label = isPlain ? PLAIN_LABELS[choice] : choice.title;
  const isSelected = isPlain
    ? choice === canvas.backgroundType
    : choice.id === canvas.backgroundCanvasId;

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(choice)}
      style={styles.tile}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        {isPlain ? (
          <PagePreview
            content={{ ...resources, canvas: { ...canvas, backgroundType: choice }, elements: [] }}
          />
        ) : (
          <PageThumbnail canvas={choice} onRefresh={onRefreshThumbnail} />
        )}
      </View>
      <Text
        variant="detailStrong"
        color={isSelected ? 'primary' : 'text'}
        align="center"
        numberOfLines={2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function BackgroundSheet(props: BackgroundSheetProps): ReactNode {
  const styles = useStyles();
  const { momentsCanvases, onClose } = props;
  const columnCount = useHasLargeText() ? 2 : 3;

  return (
    <Sheet title="Background" layout="list" onClose={onClose}>
      <View style={styles.grid}>
        <SheetList<BackgroundChoice>
          data={['none', 'nightSky', ...momentsCanvases]}
          numColumns={columnCount}
          ListHeaderComponent={
            <Text variant="detail" color="muted" style={styles.introduction}>
              {momentsCanvases.length > 0
                ? 'Draw on paper, under the stars, or over a picture of one of your Moments pages.'
                : 'Draw on paper or under the stars. Moments pages show up here once you make one.'}
            </Text>
          }
          keyExtractor={choice => (typeof choice === 'string' ? choice : choice.id)}
          renderItem={({ item }) => <BackgroundTile {...props} choice={item} />}
        />
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flex: 1, marginHorizontal: -spacing.xs },
  introduction: { marginHorizontal: spacing.xs, marginBottom: spacing.md },
  tile: { gap: spacing.xs, paddingHorizontal: spacing.xxs, paddingBottom: spacing.lg },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.lg },
  selectedRing: { borderColor: colors.primary },
  preview: {
    aspectRatio: PAGE_RECT.width / PAGE_RECT.height,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: canvasColors.paper,
  },
}));
