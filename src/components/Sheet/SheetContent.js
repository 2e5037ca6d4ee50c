import { memo } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { Text } from '../Text';

import { useStyles } from './styles';

function ScrollingContent({ title, children }) {
  const styles = useStyles();
  const paddingBottom = Math.max(
    useSafeAreaInsets().bottom + spacing.xs,
    spacing.xl,
  );

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {Boolean(title) && (
        <Text role="heading" preset="title">
          {title}
        </Text>
      )}
      {children}
    </ScrollView>
  );
}

/** Ignores new props while closing, because callers clear the sheet's data along with `isOpen`. */
export const SheetContent = memo(
  ScrollingContent,
  (previousProps, nextProps) => !nextProps.isOpen,
);
