import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faNoteSticky } from '@fortawesome/free-solid-svg-icons/faNoteSticky';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { SearchMatch } from '../../domain/search';

const FIELDS = {
  address: { label: 'Address', icon: faLocationDot },
  dish: { label: 'Dish', icon: faUtensils },
  companion: { label: 'With', icon: faUserGroup },
  notes: { label: 'Note', icon: faNoteSticky },
};

export function SearchMatchLine({ match }: { match: SearchMatch }) {
  const { label, icon } = FIELDS[match.field];
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={11} color="accent" />
      <AppText variant="caption" numberOfLines={1} style={styles.text}>
        <AppText variant="captionStrong" color="accent">
          {label}
        </AppText>{' '}
        {match.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
