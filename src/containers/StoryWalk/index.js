import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { Screen } from '../../components/Screen';
import { ToneProvider } from '../../components/ToneProvider';
import { durationsMs } from '../../theme';

import { KnowledgeStep, PrayerStep } from './steps';
import { useStyles } from './styles';
import { useStepNavigation } from './useStepNavigation';
import { WalkButtons } from './WalkButtons';
import { WalkHeader } from './WalkHeader';
import { WalkHero } from './WalkHero';

const STEP_FADE_IN = FadeIn.duration(durationsMs.long);
const STEP_FADE_OUT = FadeOut.duration(durationsMs.short);

function WalkLayout({
  team,
  story,
  localMedia,
  headerAction,
  noteField,
  finishButtonProps,
  onClose,
}) {
  const { t } = useTranslation('storyWalk');
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  const stepCount = story.steps.length + 1;
  const { stepIndex, showPreviousStep, showNextStep, swipeGesture } =
    useStepNavigation(stepCount);
  const isPrayerStep = stepIndex === stepCount - 1;
  const progress = { stepNumber: stepIndex + 1, stepCount };
  const mainButtonProps = isPrayerStep
    ? finishButtonProps
    : { label: t('next'), onPress: showNextStep };

  useEffect(() => {
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
    scrollViewRef.current.flashScrollIndicators();
  }, [stepIndex]);

  const hero = (
    <WalkHero
      story={story}
      localMedia={localMedia}
      isPrayerStep={isPrayerStep}
      header={
        <WalkHeader
          team={team}
          progress={progress}
          action={headerAction}
          onClose={onClose}
        />
      }
    />
  );
  const footer = (
    <WalkButtons
      mainButtonProps={mainButtonProps}
      onPrevious={stepIndex > 0 ? showPreviousStep : undefined}
    />
  );

  return (
    <GestureDetector gesture={swipeGesture}>
      <View style={styles.container}>
        <Screen
          tone="walk"
          hero={hero}
          footer={footer}
          isFooterAlwaysPinned
          scrollViewRef={scrollViewRef}
        >
          <Animated.View
            key={stepIndex}
            entering={STEP_FADE_IN}
            exiting={STEP_FADE_OUT}
            style={styles.step}
          >
            {isPrayerStep ? (
              <PrayerStep
                story={story}
                progress={progress}
                noteField={noteField}
              />
            ) : (
              <KnowledgeStep
                story={story}
                text={story.steps[stepIndex]}
                progress={progress}
              />
            )}
          </Animated.View>
        </Screen>
      </View>
    </GestureDetector>
  );
}

/**
 * A story's steps, for a sender's walk and for a goer's preview. The prayer step shows `noteField`
 * and a Button with `finishButtonProps`.
 */
export function StoryWalk(props) {
  return (
    <ToneProvider tone="walk">
      <WalkLayout {...props} />
    </ToneProvider>
  );
}
