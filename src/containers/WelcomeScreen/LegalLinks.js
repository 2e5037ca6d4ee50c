import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { openServerPage } from '../../actions/serverPages';
import { PressableArea } from '../../components/PressableArea';
import { Text } from '../../components/Text';

import { styles } from './styles';

const PAGE_NAMES = ['terms', 'privacy'];

export function LegalLinks() {
  const { t } = useTranslation('welcome');
  const dispatch = useDispatch();

  return (
    <View style={styles.legal}>
      <Text preset="caption" color="textMuted" align="center">
        {t('agreement')}
      </Text>
      <View style={styles.links}>
        {PAGE_NAMES.map((pageName) => (
          <PressableArea
            key={pageName}
            role="link"
            onPress={() => dispatch(openServerPage(`/${pageName}`))}
            style={styles.link}
          >
            <Text preset="captionStrong" style={styles.linkLabel}>
              {t(pageName)}
            </Text>
          </PressableArea>
        ))}
      </View>
    </View>
  );
}
