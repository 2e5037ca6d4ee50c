import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { InviteCodeText } from '../../components/InviteCodeText';
import { InviteHeading } from '../../components/InviteHeading';
import { InviteQrCode } from '../../components/InviteQrCode';
import { LinkButton } from '../../components/LinkButton';
import { Scene } from '../../components/Scene';
import { Text } from '../../components/Text';
import { toastShown } from '../../reducers/toast';
import { useServices } from '../../utils/hooks/useServices';

import { styles } from './styles';

export function CodeCard({ team, invite, includesNames }) {
  const { t } = useTranslation('invite');
  const dispatch = useDispatch();
  const { clipboard, haptics } = useServices();

  async function copyCode() {
    await clipboard.writeText(invite.code);
    haptics.playSelection();
    dispatch(toastShown({ title: t('copiedToast') }));
  }

  return (
    <Card>
      <Scene name="mountains" style={styles.scene} />
      <View style={styles.cardBody}>
        <InviteHeading team={team} includesNames={includesNames} />
        <InviteQrCode url={invite.url} style={styles.qrCode} />
        <InviteCodeText code={invite.code} />
      </View>
      <Divider />
      <View style={styles.cardFooter}>
        <Text color="textMuted" style={styles.usage}>
          {t('usage', { uses: invite.uses, count: invite.maxUses })}
        </Text>
        <LinkButton
          icon={Copy}
          label={t('copy')}
          aria-label={t('copyCode')}
          onPress={copyCode}
        />
      </View>
    </Card>
  );
}
