import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';

import { useStyles } from './styles';

export function WalkButtons({ mainButtonProps, onPrevious }) {
  const { t } = useTranslation('storyWalk');
  const styles = useStyles();

  return (
    <View style={styles.buttons}>
      {onPrevious && (
        <IconButton
          variant="outlined"
          icon={ArrowLeft}
          label={t('previousStep')}
          onPress={onPrevious}
        />
      )}
      <Button {...mainButtonProps} style={styles.mainButton} />
    </View>
  );
}
