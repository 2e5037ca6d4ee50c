import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { acknowledgeStretch } from '../../actions/stretches';
import { Button } from '../../components/Button';
import { FlowMessage } from '../../components/FlowMessage';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDeferredClose } from '../../utils/hooks/useDeferredClose';
import { useTeamStretch } from '../../utils/hooks/useTeamStretch';

import { styles } from './styles';

export function StretchCompletedScreen({ teamId, onStartAnother, onClose }) {
  const { t } = useTranslation('stretchCompleted');
  const dispatch = useDispatch();
  const { team, summary } = useTeamStretch(teamId);
  const stretchId = summary?.state === 'completed' ? summary.stretch.id : null;
  useDeferredClose(!stretchId, onClose);

  // Acknowledging on display covers every exit, including the back gesture and quitting the app.
  useEffect(() => {
    if (stretchId) {
      dispatch(acknowledgeStretch(stretchId));
    }
  }, [dispatch, stretchId]);

  if (!stretchId) {
    return <Screen tone="flow" />;
  }

  const { goerName } = team;
  const { prayedDayCount, plannedDayCount } = summary;

  return (
    <Screen
      tone="flow"
      isCentered
      header={<NavigationHeader onClose={onClose} />}
      isFooterAlwaysPinned
      footer={
        <>
          <Button label={t('common:done')} onPress={onClose} />
          <Button
            label={t('startAnother')}
            variant="outlined"
            onPress={onStartAnother}
          />
        </>
      }
    >
      <FlowMessage illustration="complete" title={t('title')} />
      <View style={styles.texts}>
        <Text preset="title" align="center">
          {prayedDayCount > 0
            ? t('progress', {
                goerName,
                prayedDayCount,
                count: plannedDayCount,
              })
            : t('withoutProgress', { goerName })}
        </Text>
        <Text color="textMuted" align="center">
          {t('message', { teamName: team.name })}
        </Text>
      </View>
    </Screen>
  );
}
