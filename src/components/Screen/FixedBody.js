import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Footer } from './Footer';
import { ScrollFade } from './ScrollFade';
import { useStyles } from './styles';

/** `children` scroll themselves, so a tall footer is capped and scrolls separately. */
export function FixedBody({ footer, children, bottomInset, hasFades }) {
  const styles = useStyles();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.body}>
      <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>
        {children}
        {hasFades && (footer || bottomInset > 0) && (
          <ScrollFade edge="bottom" />
        )}
      </View>
      {footer && (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.cappedFooter}
        >
          <Footer bottomInset={bottomInset}>{footer}</Footer>
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}
