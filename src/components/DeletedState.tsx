import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** For a screen whose record was deleted while another screen covered it. */
export function DeletedState({
  recordName,
}: {
  recordName: 'place' | 'visit';
}) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={faTrashCan}
      title={`This ${recordName} was deleted`}
      message="It’s no longer in your log."
    >
      <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
    </EmptyState>
  );
}
