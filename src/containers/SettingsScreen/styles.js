import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  profileRow: { alignItems: 'center', flexDirection: 'row' },
  profileTexts: { flex: 1 },
});
