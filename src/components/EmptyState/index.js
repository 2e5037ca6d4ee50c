import { View } from 'react-native';

import { Button } from '../Button';
import { FlowMessage } from '../FlowMessage';

import { styles } from './styles';

/** Centres itself in the free height of its parent. */
export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  onAction,
}) {
  return (
    <View style={styles.container}>
      <FlowMessage
        illustration={illustration}
        title={title}
        titlePreset="title"
        message={message}
      />
      {Boolean(actionLabel) && onAction && (
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}
