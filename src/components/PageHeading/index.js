import { View } from 'react-native';

import { Text } from '../Text';

import { styles } from './styles';

export function PageHeading({ overline, title, subtitle, action }) {
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <View style={styles.titles}>
          {Boolean(overline) && (
            <Text preset="overline" color="textMuted">
              {overline}
            </Text>
          )}
          <Text role="heading" preset="heading">
            {title}
          </Text>
        </View>
        {action && <View>{action}</View>}
      </View>
      {Boolean(subtitle) && <Text color="textMuted">{subtitle}</Text>}
    </View>
  );
}
