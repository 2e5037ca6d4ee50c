import { TimePickerSheet } from '../../../src/services/TimePicker/TimePickerSheet';
import { fontFamilies, radii, spacing, textPresets } from '../../../src/theme';
import { useColors } from '../../../src/utils/hooks/useColors';

function BrowserTimeInput({ label, value, onChange }) {
  const colors = useColors();

  return (
    <input
      type="time"
      aria-label={label}
      data-testid="time-picker"
      defaultValue={value}
      // The value is empty while the time is incomplete.
      onChange={({ target }) => onChange(target.value || value)}
      style={{
        alignSelf: 'center',
        padding: spacing.lg,
        border: `1px solid ${colors.outline}`,
        borderRadius: radii.field,
        background: colors.surface,
        color: colors.text,
        colorScheme: 'light dark',
        fontFamily: fontFamilies.regular,
        fontSize: textPresets.heading.fontSize,
      }}
    />
  );
}

export function PreviewTimePicker(props) {
  return <TimePickerSheet TimeInput={BrowserTimeInput} {...props} />;
}
