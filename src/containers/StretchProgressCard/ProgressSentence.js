import { Trans } from 'react-i18next';
import { Text } from 'react-native';

import { useStyles } from './styles';

const MAX_FIGURE_FONT_SCALE = 1.2;

/** Uses no text preset, because the sentence's fixed line height would clip the larger figure. */
export function ProgressSentence({ prayedDayCount, plannedDayCount }) {
  const styles = useStyles();
  const figure = (
    <Text maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE} style={styles.figure} />
  );

  return (
    <Text style={styles.sentence}>
      <Trans
        i18nKey="stretchProgress:progress"
        count={plannedDayCount}
        values={{ prayedDayCount }}
        components={{ figure }}
      />
    </Text>
  );
}
