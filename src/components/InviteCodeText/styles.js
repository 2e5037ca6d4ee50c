import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  code: { fontSize: 32, letterSpacing: 3, lineHeight: 40 },
});
