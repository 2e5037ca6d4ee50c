import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { MAX_STEP_COUNT } from '../../domain/limits';
import { getStepFieldName } from '../../domain/storyValidation';
import { StoryTextField } from '../StoryForm/StoryTextField';

import { styles } from './styles';

export function StepFields({ form }) {
  const { t } = useTranslation('storyEditor');
  const [removalIndex, setRemovalIndex] = useState(null);
  const { steps } = form.draft;
  const { isBusy } = form.submission;

  function changeStep(stepIndex, text) {
    form.editDraft({
      steps: steps.map((step, index) => (index === stepIndex ? text : step)),
    });
  }

  function addStep() {
    form.editDraft({ steps: [...steps, ''] });
    form.focusField(getStepFieldName(steps.length));
  }

  function removeStep(stepIndex) {
    form.editDraft({
      steps: steps.filter((step, index) => index !== stepIndex),
    });
    setRemovalIndex(null);
  }

  return (
    <>
      {steps.map((step, index) => (
        <View key={index} style={styles.step}>
          <StoryTextField
            form={form}
            name={getStepFieldName(index)}
            label={t('step', { stepNumber: index + 1 })}
            missingMessage={t('stepMissing')}
            multiline
            onChangeText={(text) => changeStep(index, text)}
            style={styles.stepField}
          />
          {steps.length > 1 && (
            <IconButton
              icon={CircleMinus}
              label={t('removeStep', { stepNumber: index + 1 })}
              isDisabled={isBusy}
              onPress={() =>
                step.trim() ? setRemovalIndex(index) : removeStep(index)
              }
              style={styles.removeButton}
            />
          )}
        </View>
      ))}
      <View style={styles.stepFooter}>
        {steps.length < MAX_STEP_COUNT && (
          <LinkButton
            icon={Plus}
            label={t('addStep')}
            isDisabled={isBusy}
            onPress={addStep}
            style={styles.addButton}
          />
        )}
        <Text preset="caption" color="textMuted">
          {t('stepHint', { maxCount: MAX_STEP_COUNT })}
        </Text>
      </View>
      <ConfirmationSheet
        isOpen={removalIndex !== null}
        title={t('removeStepTitle', { stepNumber: removalIndex + 1 })}
        message={t('removeStepMessage')}
        confirmLabel={t('removeStepConfirm')}
        isDestructive
        onConfirm={() => removeStep(removalIndex)}
        onClose={() => setRemovalIndex(null)}
      />
    </>
  );
}
