import { faDatabase } from '@fortawesome/free-solid-svg-icons/faDatabase';
import { ScrollView } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { layoutStyles } from '../components/layoutStyles';

interface DatabaseErrorScreenProps {
  isFromNewerVersion: boolean;
  onRetry: () => void;
}

export function DatabaseErrorScreen({
  isFromNewerVersion,
  onRetry,
}: DatabaseErrorScreenProps) {
  return (
    <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
      <EmptyState
        icon={faDatabase}
        title="Couldn’t open your log"
        message={
          isFromNewerVersion
            ? 'A newer version of Platenote saved it. Update the app to open it. Nothing has been deleted.'
            : 'Nothing has been deleted. Check that your phone has free storage, then try again. Uninstalling Platenote would erase your log.'
        }
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}
