import { useTranslation } from 'react-i18next';

import { LinkButton } from '../../components/LinkButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';

import { PreviewCard } from './PreviewCard';
import { useStyles } from './styles';

export function PreviewLayout({
  preview,
  header,
  footer,
  children,
  onChangeCode,
}) {
  const { t } = useTranslation('invitePreview');
  const styles = useStyles();

  return (
    <Screen tone="flow" header={header} footer={footer} isFooterAlwaysPinned>
      <Text role="heading" preset="display" align="center">
        {t(`${preview.relation}.title`)}
      </Text>
      <PreviewCard preview={preview} />
      {children}
      <LinkButton
        label={t('changeCode')}
        onPress={onChangeCode}
        style={styles.changeCodeLink}
      />
    </Screen>
  );
}
