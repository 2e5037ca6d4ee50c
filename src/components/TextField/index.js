import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countCharacters } from '../../domain/text';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { Text } from '../Text';

import { OutlinedInput } from './OutlinedInput';
import { useStyles } from './styles';

/**
 * `maxLength` drives the counter and never truncates, so pasted text is not lost. The caller
 * must refuse to submit a longer value.
 */
export function TextField({
  label,
  value,
  maxLength,
  hint,
  error,
  isLabelHidden = false,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const characterCount = countCharacters(value);
  const isTooLong = characterCount > maxLength;
  const errorMessage = isTooLong
    ? t('tooLong', { count: characterCount - maxLength })
    : error;
  const message = errorMessage || hint;
  useAnnouncement(errorMessage);

  const counter = maxLength !== undefined && (
    <Text
      preset="caption"
      color={isTooLong ? 'error' : 'textMuted'}
      style={styles.counter}
    >
      {t('characterCount', { characterCount, maxLength })}
    </Text>
  );
  const bottomCounter = isLabelHidden && counter;

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <View style={styles.captionRow}>
          <Text preset="overline" color="textMuted" style={styles.caption}>
            {label}
          </Text>
          {counter}
        </View>
      )}
      <OutlinedInput
        aria-label={label}
        accessibilityHint={message}
        value={value}
        hasError={Boolean(errorMessage)}
        {...inputProps}
      />
      {Boolean(message || bottomCounter) && (
        <View style={styles.captionRow}>
          <Text
            role={errorMessage ? 'alert' : undefined}
            preset={errorMessage ? 'captionStrong' : 'caption'}
            color={errorMessage ? 'error' : 'textMuted'}
            style={styles.caption}
          >
            {message}
          </Text>
          {bottomCounter}
        </View>
      )}
    </View>
  );
}
