import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { radii, sizes, spacing } from '../../../theme/tokens';
import type { Credit } from '../utils/credits';

interface OptionalLinkProps {
  url: string | undefined;
  onOpenUrl(url: string): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function OptionalLink({ url, onOpenUrl, ...viewProps }: OptionalLinkProps): ReactNode {
  return url === undefined ? (
    <View accessible {...viewProps} />
  ) : (
    <Touchable role="link" onPress={() => onOpenUrl(url)} {...viewProps} />
  );
}

interface CreditRowProps {
  credit: Credit;
  onOpenUrl(url: string): void;
}

export function CreditRow({ credit, onOpenUrl }: CreditRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const { title, description, license, sourceUrl, photo } = credit;
  return (
    <View style={!hasLargeText && styles.row}>
      {photo !== undefined && !hasLargeText && (
        <Image source={photo} aria-hidden style={styles.photo} />
      )}
      <OptionalLink
        url={sourceUrl}
        onOpenUrl={onOpenUrl}
        style={[styles.cell, !hasLargeText && styles.source]}
      >
        <Text variant="bodyStrong" color={sourceUrl ? 'primary' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {description}
        </Text>
      </OptionalLink>
      <OptionalLink
        url={license.url}
        onOpenUrl={onOpenUrl}
        style={[styles.cell, !hasLargeText && styles.license]}
      >
        <Text
          variant="caption"
          color={license.url ? 'primary' : 'muted'}
          align={hasLargeText ? 'left' : 'right'}
        >
          {license.name}
        </Text>
      </OptionalLink>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 40, height: 40, borderRadius: radii.sm },
  cell: { minHeight: sizes.control, justifyContent: 'center', paddingVertical: 10 },
  source: { flex: 1 },
  license: { minWidth: sizes.touchTarget, maxWidth: '35%' },
});
