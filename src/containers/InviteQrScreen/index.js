import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { InviteCodeText } from '../../components/InviteCodeText';
import { InviteHeading } from '../../components/InviteHeading';
import { InviteQrCode } from '../../components/InviteQrCode';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ToneProvider } from '../../components/ToneProvider';
import { formatInviteAddress } from '../../domain/inviteAddress';
import { sizes, spacing } from '../../theme';
import { useServices } from '../../utils/hooks/useServices';
import { InviteGate } from '../InviteGate';
import { InviteLimitBanner } from '../InviteLimitBanner';

import { styles } from './styles';

// Larger text would push the QR code out of the window.
const MAX_FONT_SCALE = 1.2;
// Leaves room for the heading and the code in a short window.
const MAX_QR_HEIGHT_RATIO = 0.5;

export function InviteQrScreen({ includesNames, onOpenStarterSet, onClose }) {
  const { t } = useTranslation('invitation');
  const { display } = useServices();
  const { width, height } = useWindowDimensions();
  const qrSize = Math.min(
    width - 2 * spacing.sm,
    height * MAX_QR_HEIGHT_RATIO,
    sizes.maxContentWidth,
  );
  const header = <NavigationHeader onClose={onClose} />;
  useEffect(() => display.keepAwake(), [display]);

  return (
    <InviteGate header={header} onOpenStarterSet={onOpenStarterSet}>
      {({ team, invite }) => (
        <Screen tone="flow" header={header} isCentered>
          <InviteHeading
            team={team}
            includesNames={includesNames}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          />
          <InviteQrCode
            url={invite.url}
            style={[styles.qrCode, { height: qrSize }]}
          />
          <View>
            <InviteCodeText
              code={invite.code}
              allowFontScaling={false}
              style={styles.code}
            />
            <Text
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {t('typedAddress', { address: formatInviteAddress(invite.url) })}
            </Text>
          </View>
          <ToneProvider tone="light">
            <InviteLimitBanner
              teamId={team.id}
              uses={invite.uses}
              maxUses={invite.maxUses}
            />
          </ToneProvider>
        </Screen>
      )}
    </InviteGate>
  );
}
