import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { useSharing } from '../../utils/hooks/useSharing';
import { InviteGate } from '../InviteGate';

import { PrintableCard } from './PrintableCard';
import { CARD_HEIGHT, CARD_WIDTH, styles } from './styles';

export function InviteCardScreen({ includesNames, onOpenStarterSet, onClose }) {
  const { t } = useTranslation('inviteCard');
  const { shareViewAsImage } = useSharing();
  const cardRef = useRef(null);
  const availableWidth = useWindowDimensions().width - 2 * spacing.lg;
  // The scale applies to an ancestor of the captured view, so it does not change the image.
  const scale = Math.min(availableWidth / CARD_WIDTH, 1);
  const header = <NavigationHeader title={t('title')} onClose={onClose} />;

  return (
    <InviteGate header={header} onOpenStarterSet={onOpenStarterSet}>
      {({ team, invite }) => (
        <Screen
          tone="flow"
          header={header}
          isFooterAlwaysPinned
          footer={
            <Button
              icon={Share}
              label={t('share')}
              onPress={() => shareViewAsImage(cardRef)}
            />
          }
        >
          <View style={[styles.previewFrame, { height: CARD_HEIGHT * scale }]}>
            <View style={[styles.preview, { transform: [{ scale }] }]}>
              <PrintableCard
                ref={cardRef}
                team={team}
                invite={invite}
                includesNames={includesNames}
              />
            </View>
          </View>
          <Text preset="caption" color="textMuted" align="center">
            {t('hint')}
          </Text>
        </Screen>
      )}
    </InviteGate>
  );
}
