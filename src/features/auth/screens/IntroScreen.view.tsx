import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COVER_PHOTOS } from '../../../assets/coverPhotos';
import introPortrait from '../../../assets/photos/intro-portrait.jpg';
import { Logo } from '../../../components/common/Logo';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useServices } from '../../../services/ServicesContext';
import { MAX_COMPACT_FONT_SCALE, photoColors } from '../../../theme/tokens';
import { ChecklistSketch, TrailSketch } from '../components/IntroSketch';
import { styles } from './IntroScreen.styles';

const SWIPE_DISTANCE = 24;

const CARDS = {
  plan: {
    photo: introPortrait,
    Sketch: TrailSketch,
    title: 'Plan the trail.\nDraw the story.',
    message: 'Gear, to-dos and waypoints for every trip, even where there’s no signal.',
  },
  pack: {
    photo: COVER_PHOTOS['alpine-trail'].source,
    Sketch: ChecklistSketch,
    title: 'Packed on time.\nKept on your phone.',
    message: 'Know what’s due and get an alert when it matters. You don’t need an account.',
  },
};

export type IntroCard = keyof typeof CARDS;

interface IntroScreenViewProps {
  card: IntroCard;
  onShowCard(card: IntroCard): void;
  onSignIn(): void;
  onContinue(): void;
}

export function IntroScreenView({
  card,
  onShowCard,
  onSignIn,
  onContinue,
}: IntroScreenViewProps): ReactNode {
  const { Gradient } = useServices();
  const insets = useSafeAreaInsets();
  const { photo, Sketch, title, message } = CARDS[card];
  const hasLargeText = useHasLargeText();
  const isFirstCard = card === 'plan';
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(event => onShowCard(event.translationX < 0 ? 'pack' : 'plan'));

  return (
    <GestureDetector gesture={swipe}>
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Image source={photo} aria-hidden style={StyleSheet.absoluteFill} />
        <Gradient
          colors={[
            photoColors.skyScrim,
            photoColors.transparent,
            photoColors.transparent,
            photoColors.scrimStrong,
          ]}
          locations={hasLargeText ? [0, 0.2, 0.2, 0.6] : [0, 0.26, 0.34, 0.92]}
        />
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.header}>
            <Logo size={40} />
            <Text
              variant="heading"
              color="onPrimary"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.appName}
            >
              Ridgenote
            </Text>
            {isFirstCard && (
              <Touchable onPress={onContinue} style={styles.link}>
                <Text variant="bodyStrong" color="onPrimary">
                  Skip
                </Text>
              </Touchable>
            )}
          </View>
          <View style={styles.sketch}>
            <Sketch />
          </View>
          <View style={styles.footer}>
            <Text role="heading" variant="display" color="onPrimary">
              {title}
            </Text>
            <Text color="onPrimary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {message}
            </Text>
            <View
              accessible
              role="img"
              aria-label={`Card ${isFirstCard ? 1 : 2} of 2`}
              style={styles.dots}
            >
              <View style={[styles.dot, isFirstCard && styles.currentDot]} />
              <View style={[styles.dot, !isFirstCard && styles.currentDot]} />
            </View>
            {isFirstCard ? (
              <Button label="Next" onPress={() => onShowCard('pack')} />
            ) : (
              <View style={styles.choices}>
                <Button label="Continue without account" onPress={onContinue} />
                <Touchable onPress={onSignIn} style={styles.link}>
                  <Text variant="button" color="onPrimary">
                    Sign in with email
                  </Text>
                </Touchable>
              </View>
            )}
          </View>
        </ScrollView>
      </View>
    </GestureDetector>
  );
}
