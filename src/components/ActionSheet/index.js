import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../Button';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

import { styles } from './styles';

/**
 * Each action holds ListRow props. Its `onPress` runs after the sheet has closed, so that it can
 * present a native picker; the ActionSheet must stay mounted until then.
 */
export function ActionSheet({ isOpen, title, actions, onClose, children }) {
  const { t } = useTranslation();
  const selectedActionRef = useRef(null);

  function selectAction(action) {
    selectedActionRef.current = action;
    onClose();
  }

  function runSelectedAction() {
    const action = selectedActionRef.current;
    selectedActionRef.current = null;
    action?.onPress();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      onClosed={runSelectedAction}
    >
      {children}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <ListRow
              {...action}
              hasChevron={false}
              onPress={() => selectAction(action)}
            />
          </Fragment>
        ))}
      </View>
      <Button label={t('cancel')} variant="outlined" onPress={onClose} />
    </Sheet>
  );
}
