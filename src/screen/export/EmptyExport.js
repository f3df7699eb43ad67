import { useNavigation } from '@react-navigation/native';

import Button from 'component/button/Button';
import EmptyState from 'component/layout/EmptyState';
import { ROUTES } from 'constants/routes';
import useData from 'hooks/useData';

/** Says why the options select no entries, and offers the step that changes that. */
export default function EmptyExport({ options, onOpenPicker }) {
  const navigation = useNavigation();
  const { activityLog } = useData();
  const isSummary = options.format === 'summary';
  const renderButton = (label, onPress) => (
    <Button label={label} variant="tonal" isSmall onPress={onPress} />
  );

  if (activityLog.days.length === 0) {
    return (
      <EmptyState
        icon="document-text"
        title="Nothing to export yet"
        message="Record some work first."
      >
        {renderButton('Add work', () => navigation.navigate(ROUTES.activityEdit))}
      </EmptyState>
    );
  }
  if (isSummary && !options.clientId) {
    return (
      <EmptyState
        icon="person"
        title="Who is this summary for?"
        message="A summary shows one client’s work and nothing about any other."
      >
        {renderButton('Choose a client', () => onOpenPicker('clientId'))}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="calendar"
      title="Nothing to export for these dates"
      message={
        isSummary
          ? 'Internal and unclassified entries never appear in a client summary. Try other dates.'
          : 'Try other dates or another client.'
      }
    >
      {renderButton('Change dates', () => onOpenPicker('range'))}
    </EmptyState>
  );
}
