import { useState } from 'react';
import { Button, TextInput, View } from 'react-native';

function TimeForm({ title, value, onConfirm, onCancel }) {
  const [time, setTime] = useState(value);
  return (
    <View>
      <TextInput
        testID="time-picker"
        aria-label={title}
        value={time}
        onChangeText={setTime}
      />
      <Button aria-label="Done" title="Done" onPress={() => onConfirm(time)} />
      <Button aria-label="Cancel" title="Cancel" onPress={() => onCancel()} />
    </View>
  );
}

/** An HH:mm text field labelled `title`, with Done and Cancel buttons. */
export function FakeTimePicker({ isOpen, ...formProps }) {
  return isOpen ? <TimeForm {...formProps} /> : null;
}
