import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import TextButton from '../../components/TextButton';
import type {RouteProps} from '../../navigation/routes';
import {LEGAL_DOCUMENTS} from './legalDocuments';

const LegalScreen = ({
  route,
  navigation,
}: RouteProps<'Legal'>): ReactElement => {
  const {title, sections} = LEGAL_DOCUMENTS[route.params.document];
  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      {sections.map(({heading, text}) => (
        <Card key={heading} title={heading}>
          <AppText>{text}</AppText>
        </Card>
      ))}
      <TextButton label="Done" onPress={navigation.goBack} />
    </Screen>
  );
};

export default LegalScreen;
