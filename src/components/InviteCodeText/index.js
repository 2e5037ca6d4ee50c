import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatInviteCode } from '../../domain/inviteCode';
import { Text } from '../Text';

import { styles } from './styles';

// Above this scale, a group of four characters is wider than a 320-point window allows.
const MAX_FONT_SCALE = 1.4;

/** Wraps between the two groups. The label makes a screen reader spell the code. */
export function InviteCodeText({ code, style, ...textProps }) {
  const { t } = useTranslation('invitation');

  return (
    <View
      accessible
      role="group"
      aria-label={t('codeLabel', { characters: [...code].join(', ') })}
      style={styles.container}
    >
      <Text
        preset="code"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.code, style]}
        {...textProps}
      >
        {formatInviteCode(code)}
      </Text>
    </View>
  );
}
