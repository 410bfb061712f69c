import { Image } from 'expo-image';
import Star from 'lucide-react-native/icons/star';
import TentTree from 'lucide-react-native/icons/tent-tree';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { COVER_PHOTOS } from '../../../assets/coverPhotos';
import { canvasColors, fonts, radii, shadows, spacing } from '../../../theme/tokens';
import { PAGE_RECT } from '../canvas/model/geometry';
import { NightSky } from '../canvas/rendering/NightSky';

const PROJECTION = { scale: 0.27, visibleRect: PAGE_RECT };
const { graphite, rust, yellow } = canvasColors.inks;

/** A small Moments page in front of a small Shapes page. */
export function EmptyJournalPicture(): ReactNode {
  return (
    <View aria-hidden style={styles.picture}>
      <View style={[styles.page, styles.moments]}>
        <Text allowFontScaling={false} style={styles.handwriting}>
          Day one
        </Text>
        <Image source={COVER_PHOTOS['alpine-trail'].source} style={styles.photo} />
        <TentTree color={rust} size={30} strokeWidth={1.4} />
      </View>
      <View style={[styles.page, styles.shapes]}>
        <NightSky projection={PROJECTION} />
        <View style={styles.star}>
          <Star color={yellow} fill={yellow} size={20} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flexDirection: 'row' },
  page: {
    width: PAGE_RECT.width * PROJECTION.scale,
    height: PAGE_RECT.height * PROJECTION.scale,
    borderRadius: radii.sm,
  },
  moments: {
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    backgroundColor: canvasColors.paper,
    boxShadow: shadows.floating,
    transform: [{ rotate: '-7deg' }],
  },
  shapes: { marginLeft: -spacing.md, overflow: 'hidden', transform: [{ rotate: '8deg' }] },
  handwriting: {
    alignSelf: 'stretch',
    textAlign: 'center',
    fontFamily: fonts.handwriting,
    fontSize: 22,
    color: graphite,
  },
  photo: { width: 72, height: 54, transform: [{ rotate: '3deg' }] },
  star: { position: 'absolute', top: spacing.xl, right: spacing.lg },
});
