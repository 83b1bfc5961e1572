import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCompass } from '@fortawesome/free-solid-svg-icons/faCompass';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PlaceRow } from '../../components/PlaceRow';
import { SectionTitle } from '../../components/Titles';
import { RADII, SPACING } from '../../constants/theme.constants';
import { useTheme } from '../../contexts/ThemeContext';
import type { Companion, YearInsights } from '../../domain/insights';
import { formatCount } from '../../domain/text';

interface FactCardProps extends PropsWithChildren {
  title: string;
  caption: string;
}

/** `children` are centred in the leading disc. */
function FactCard({ title, caption, children }: FactCardProps) {
  const { colors } = useTheme();
  return (
    <Card accessible style={styles.card}>
      <View
        aria-hidden
        style={[styles.disc, { backgroundColor: colors.accentSoft }]}
      >
        {children}
      </View>
      <View style={styles.text}>
        <AppText variant="title">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

function CompanionCard({ companion }: { companion: Companion | null }) {
  if (!companion) {
    return (
      <FactCard
        title="No companions in this year"
        caption="Add who you ate with to a visit."
      >
        <Icon icon={faUserGroup} size={18} color="accent" />
      </FactCard>
    );
  }
  const [initial] = companion.name.toUpperCase();
  return (
    <FactCard
      title={companion.name}
      caption={`${formatCount(companion.visitCount, 'visit')} together`}
    >
      <AppText variant="section" color="accent" allowFontScaling={false}>
        {initial}
      </AppText>
    </FactCard>
  );
}

export function Highlights({ insights }: { insights: YearInsights }) {
  const navigation = useNavigation();
  const { year, mostVisitedPlace, newPlaceCount } = insights;
  return (
    <>
      <SectionTitle>Most often with</SectionTitle>
      <CompanionCard companion={insights.topCompanion} />
      {mostVisitedPlace && (
        <>
          <SectionTitle>Most visited</SectionTitle>
          <Card hasRows>
            <PlaceRow
              place={mostVisitedPlace}
              trailing={<Icon icon={faChevronRight} size={12} />}
              onPress={() =>
                navigation.navigate('PlaceDetail', {
                  placeId: mostVisitedPlace.id,
                })
              }
            />
          </Card>
        </>
      )}
      <SectionTitle>New to you</SectionTitle>
      <FactCard
        title={
          newPlaceCount === 0
            ? 'No new places'
            : formatCount(newPlaceCount, 'new place')
        }
        caption={
          newPlaceCount === 0
            ? 'You went back to places you knew.'
            : `First visited in ${year}`
        }
      >
        <Icon icon={faCompass} size={20} color="accent" />
      </FactCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: SPACING.md,
  },
  disc: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  text: { flex: 1, gap: 2 },
});
