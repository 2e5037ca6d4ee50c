import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import {
  selectOwnPublishedCount,
  selectOwnUpdates,
} from '../../selectors/ownStories';

import { GuideStep } from './GuideStep';
import { useStyles } from './styles';

export function NextStepGuide({
  hasSenders,
  onOpenStarterSet,
  onInvite,
  onPostUpdate,
}) {
  const { t } = useTranslation('teamHome', { keyPrefix: 'guide' });
  const styles = useStyles();
  const hasStories = useSelector(selectOwnPublishedCount) > 0;
  const hasUpdates = useSelector(selectOwnUpdates).length > 0;
  const steps = [
    { name: 'publish', isDone: hasStories, onPress: onOpenStarterSet },
    { name: 'invite', isDone: hasSenders, onPress: onInvite },
    { name: 'update', isDone: hasUpdates, onPress: onPostUpdate },
  ];
  const currentStep = steps.find((step) => !step.isDone);

  return (
    <Card isPadded>
      <Text role="heading" aria-level={2} preset="subtitle">
        {currentStep ? t('title') : t('completeTitle')}
      </Text>
      <View role="list" style={styles.steps}>
        {steps.map((step, index) => (
          <GuideStep
            key={step.name}
            name={step.name}
            stepNumber={index + 1}
            isDone={step.isDone}
            isCurrent={step === currentStep}
          />
        ))}
      </View>
      {currentStep ? (
        <Button
          label={t(`${currentStep.name}.action`)}
          onPress={currentStep.onPress}
          style={styles.guideAction}
        />
      ) : (
        <Text>{t('completeMessage')}</Text>
      )}
    </Card>
  );
}
