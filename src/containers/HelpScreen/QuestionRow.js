import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';

import { PressableArea } from '../../components/PressableArea';
import { Text } from '../../components/Text';
import { sizes } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';

import { styles } from './styles';

export function QuestionRow({ question, paragraphs }) {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <View>
      <PressableArea
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.questionRow}
      >
        <Text preset="bodyStrong" style={styles.question}>
          {question}
        </Text>
        <Chevron color={colors.primary} size={sizes.icon} />
      </PressableArea>
      {isExpanded && (
        <View style={styles.answer}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </View>
      )}
    </View>
  );
}
