import { View } from 'react-native';

import { Card } from '../../components/Card';

import { useStyles } from './styles';

// A separate component, because it needs the palette that Card provides.
function AvatarBorder({ children }) {
  return <View style={useStyles().avatarBorder}>{children}</View>;
}

/** The layout that the preview and its skeleton share. `artwork` is positioned absolutely. */
export function InviteCard({ artwork, avatar, children }) {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View style={styles.artwork}>{artwork}</View>
      <View style={styles.cardBody}>
        <AvatarBorder>{avatar}</AvatarBorder>
        {children}
      </View>
    </Card>
  );
}
