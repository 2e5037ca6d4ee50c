import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Shield from 'lucide-react-native/icons/shield';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { openServerPage } from '../../actions/serverPages';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NavigationHeader } from '../../components/NavigationHeader';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { selectGoerTeam } from '../../selectors/teams';

import { QuestionRow } from './QuestionRow';

const PAGES = [
  { name: 'privacy', path: '/privacy', icon: Shield },
  { name: 'terms', path: '/terms', icon: FileText },
  { name: 'contact', path: '/', icon: Mail },
];

export function HelpScreen({ onBack }) {
  const { t } = useTranslation('help');
  const dispatch = useDispatch();
  const isGoer = Boolean(useSelector(selectGoerTeam));
  const { goer, sender, account } = t('sections', { returnObjects: true });
  const sections = isGoer ? [goer, sender, account] : [sender, goer, account];

  return (
    <Screen header={<NavigationHeader onBack={onBack} />}>
      <PageHeading title={t('title')} subtitle={t('subtitle')} />
      {sections.map(({ heading, entries }) => (
        <Fragment key={heading}>
          <SectionHeading title={heading} />
          <ListGroup>
            {entries.map((entry) => (
              <QuestionRow key={entry.question} {...entry} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      <SectionHeading title={t('pagesHeading')} />
      <ListGroup>
        {PAGES.map(({ name, path, icon }) => (
          <ListRow
            key={name}
            role="link"
            icon={icon}
            title={t(`pages.${name}`)}
            onPress={() => dispatch(openServerPage(path))}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
