import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../Text';

import { styles } from './styles';

/** The two lines above an invite's QR code. They name `team` and its goer only if `includesNames`. */
export function InviteHeading({ team, includesNames, ...textProps }) {
  const { t } = useTranslation('invitation', {
    keyPrefix: includesNames ? 'named' : 'anonymous',
  });

  return (
    <View>
      <Text
        role="heading"
        aria-level={2}
        preset={includesNames ? 'subtitle' : 'display'}
        align="center"
        style={includesNames && styles.teamName}
        {...textProps}
      >
        {t('title', { teamName: team.name })}
      </Text>
      <Text preset="caption" color="textMuted" align="center" {...textProps}>
        {t('subtitle', { goerName: team.goerName })}
      </Text>
    </View>
  );
}
