import { Trans, useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { useStyles } from './styles';

const MAX_FIGURE_FONT_SCALE = 1.2;

function DisplayText({ children }) {
  const styles = useStyles();
  return (
    <Text maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE} style={styles.figure}>
      {children}
    </Text>
  );
}

/**
 * Uses no text preset, because the sentence's fixed line height would clip the larger figure. A
 * `prayedDayCount` of 0 is not enlarged; a greeting is.
 */
export function ProgressSentence({ prayedDayCount, plannedDayCount }) {
  const { t } = useTranslation('stretchProgress');
  const styles = useStyles();
  const hasProgress = prayedDayCount > 0;

  return (
    <>
      {!hasProgress && <DisplayText>{t('greeting')}</DisplayText>}
      <Text style={styles.sentence}>
        <Trans
          i18nKey="stretchProgress:progress"
          count={plannedDayCount}
          values={{ prayedDayCount }}
          components={{ figure: hasProgress ? <DisplayText /> : <Text /> }}
        />
      </Text>
    </>
  );
}
