import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

import {
  formatPickerDate,
  parsePickerDate,
  PICKER_TIME_ZONE,
} from './pickerDate';
import { TimePickerSheet } from './TimePickerSheet';

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });

// The spinner follows the system's color scheme and its 12- or 24-hour setting.
function TimeSpinner({ value, onChange }) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={parsePickerDate(value)}
      timeZoneName={PICKER_TIME_ZONE}
      onValueChange={(event, date) => onChange(formatPickerDate(date))}
      style={styles.spinner}
    />
  );
}

/** @param {import('../types').TimePickerProps} props */
export function IosTimePicker(props) {
  return <TimePickerSheet TimeInput={TimeSpinner} {...props} />;
}
