import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableArea } from '../../components/PressableArea';
import { Scene } from '../../components/Scene';

import { useStyles } from './styles';

const SCENES = ['coast', 'mountains', 'terraces', 'savanna', 'desert', 'city'];

export function ScenePicker({ selectedScene, isDisabled, onSelect }) {
  const { t } = useTranslation('storyForm');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('sceneGroup')} style={styles.scenes}>
      {SCENES.map((scene) => (
        <PressableArea
          key={scene}
          role="radio"
          aria-label={t(`scenes.${scene}`)}
          aria-checked={scene === selectedScene}
          isDisabled={isDisabled}
          onPress={() => onSelect(scene)}
          style={[
            styles.sceneOption,
            scene === selectedScene && styles.selectedSceneOption,
          ]}
        >
          <Scene name={scene} style={styles.scene} />
        </PressableArea>
      ))}
    </View>
  );
}
