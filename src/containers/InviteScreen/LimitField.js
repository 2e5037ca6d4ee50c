import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import {
  decrementInviteLimit,
  incrementInviteLimit,
  parseInviteLimit,
} from '../../domain/inviteLimit';
import { MAX_INVITE_USES } from '../../domain/limits';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';

import { styles } from './styles';

export function LimitField({ text, invite, onChangeText, onSubmit }) {
  const { t } = useTranslation('inviteLimitSheet');
  const limit = parseInviteLimit(text);
  const isInvalid = limit === null;
  const stepperValue = limit ?? invite.maxUses;
  const message = isInvalid
    ? t('invalid', { maxLimit: MAX_INVITE_USES })
    : t('remaining', {
        count: Math.max(limit - invite.uses, 0),
        uses: invite.uses,
      });
  useAnnouncement(limit !== invite.maxUses && message);

  return (
    <View style={styles.limitField}>
      <Stepper
        decrementLabel={t('decrement')}
        incrementLabel={t('increment')}
        canDecrement={stepperValue > 1}
        canIncrement={stepperValue < MAX_INVITE_USES}
        onDecrement={() =>
          onChangeText(String(decrementInviteLimit(stepperValue)))
        }
        onIncrement={() =>
          onChangeText(String(incrementInviteLimit(stepperValue)))
        }
      >
        <TextField
          label={t('field')}
          isLabelHidden
          accessibilityHint={message}
          value={text}
          hasError={isInvalid}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          inputStyle={styles.limitInput}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
        />
      </Stepper>
      <Text
        role={isInvalid ? 'alert' : undefined}
        preset={isInvalid ? 'captionStrong' : 'caption'}
        color={isInvalid ? 'error' : 'textMuted'}
        align="center"
      >
        {message}
      </Text>
    </View>
  );
}
