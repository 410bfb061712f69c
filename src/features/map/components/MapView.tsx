import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import mapPage from '../../../../build/map-page/mapPage.json';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useServices } from '../../../services/ServicesContext';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeContext';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../../theme/tokens';
import { useMapContent, type MapContent } from '../hooks/useMapContent';
import type { MapPage } from '../hooks/useMapPage';

interface MapViewProps extends MapContent {
  page: MapPage;
}

export function MapView({ page, ...content }: MapViewProps): ReactNode {
  const { WebView } = useServices();
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const coverStyle = [
    styles.cover,
    { paddingTop: content.insets.top, paddingBottom: content.insets.bottom },
  ];

  useMapContent(page, content);

  return (
    <View style={StyleSheet.absoluteFill}>
      <WebView key={page.mountKey} html={mapPage.html} {...page.webViewProps} />
      {colorScheme === 'dark' && <View style={styles.dimmer} />}
      {page.status === 'loading' && (
        <View style={coverStyle}>
          <ActivityIndicator aria-label="Loading the map" color={colors.primary} />
        </View>
      )}
      {page.status === 'failed' && (
        <View style={coverStyle}>
          <Text
            role="alert"
            variant="subheading"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            Couldn’t show the map
          </Text>
          <Text
            variant="detail"
            color="label"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            Your waypoints are still listed below.
          </Text>
          <Button label="Reload map" variant="secondary" size="small" onPress={page.reloadPage} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Dimmed here and not in the page, so that snapshots keep their colors.
  dimmer: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    opacity: 0.33,
    backgroundColor: colors.backdrop,
  },
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    backgroundColor: colors.page,
  },
}));
