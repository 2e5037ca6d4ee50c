import Search from 'lucide-react-native/icons/search';

import { TextField } from '../TextField';

/** `label` is both the accessible name and the placeholder. */
export function SearchField({ label, ...fieldProps }) {
  return (
    <TextField
      label={label}
      placeholder={label}
      isLabelHidden
      icon={Search}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
      {...fieldProps}
    />
  );
}
