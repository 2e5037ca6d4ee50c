import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InviteCodeText } from '../../components/InviteCodeText';
import { InviteHeading } from '../../components/InviteHeading';
import { InviteQrCode } from '../../components/InviteQrCode';
import { Scene } from '../../components/Scene';
import { Text } from '../../components/Text';
import { ToneProvider } from '../../components/ToneProvider';
import { formatInviteAddress } from '../../domain/inviteAddress';

import { styles } from './styles';

const STEP_KEYS = ['scan', 'install', 'join'];

/** Ignores the phone's color scheme and text size, because it is captured for other people. */
export function PrintableCard({ ref, team, invite, includesNames }) {
  const { t } = useTranslation('invitation');
  const address = formatInviteAddress(invite.url);

  return (
    <ToneProvider tone="light">
      {/* Android can capture only a view that view flattening has kept. */}
      <View ref={ref} collapsable={false} style={styles.card}>
        <Scene name="mountains" style={styles.scene} />
        <View style={styles.heading}>
          <InviteHeading
            team={team}
            includesNames={includesNames}
            allowFontScaling={false}
          />
        </View>
        <InviteQrCode url={invite.url} style={styles.qrCode} />
        <InviteCodeText code={invite.code} allowFontScaling={false} />
        <View style={styles.steps}>
          {STEP_KEYS.map((stepKey, index) => (
            <View key={stepKey} accessible style={styles.step}>
              <View style={styles.stepNumber}>
                <Text
                  preset="captionStrong"
                  color="onPrimary"
                  allowFontScaling={false}
                >
                  {index + 1}
                </Text>
              </View>
              <Text allowFontScaling={false} style={styles.stepText}>
                {t(`steps.${stepKey}`, { address })}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </ToneProvider>
  );
}
