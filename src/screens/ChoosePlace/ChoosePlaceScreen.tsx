import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { StyleSheet, View } from 'react-native';
import { FreeVisitsNotice } from '../../components/FreeVisitsNotice';
import { HeaderActions, HeaderButton } from '../../components/HeaderActions';
import { Notice } from '../../components/Notice';
import { PlacePicker } from '../../components/PlacePicker';
import { ScreenTitle } from '../../components/Titles';
import { SPACING } from '../../constants/theme.constants';
import type { ScreenProps } from '../../navigation/types';
import { ChoiceCard } from './ChoiceCard';

export function ChoosePlaceScreen({
  navigation,
  route,
}: ScreenProps<'ChoosePlace'>) {
  return (
    <>
      <HeaderActions side="left">
        <HeaderButton label="Cancel" onPress={navigation.goBack} />
      </HeaderActions>
      <PlacePicker
        emptyMessage="Places you log will be listed here, ready for your next visit."
        onSelect={place =>
          navigation.navigate('NewVisit', {
            place: { kind: 'existing', placeId: place.id },
          })
        }
        onAddPlace={name => navigation.navigate('AddPlace', { name })}
        header={
          <>
            <ScreenTitle>Where did you eat?</ScreenTitle>
            {route.params?.isDraftPlaceDeleted && (
              <Notice
                icon={faCircleInfo}
                title="This visit’s place was deleted."
                message="Choose another to carry on where you left off."
              />
            )}
            <FreeVisitsNotice />
            <View style={styles.choices}>
              <ChoiceCard
                icon={faLocationDot}
                label="Pick on map"
                hint="Drop a pin"
                onPress={() =>
                  navigation.navigate('PickOnMap', { purpose: 'newVisit' })
                }
              />
              <ChoiceCard
                icon={faPen}
                label="Add manually"
                hint="Just type a name"
                onPress={() => navigation.navigate('AddPlace')}
              />
            </View>
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: SPACING.md },
});
