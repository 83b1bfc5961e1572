import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import Animated, { FadeIn } from 'react-native-reanimated';
import { EmptyState } from '../../components/EmptyState';
import { layoutStyles } from '../../components/layoutStyles';
import { ScrollScreen } from '../../components/ScrollScreen';
import {
  LOADING_DELAY_MS,
  MOTION_DURATION_MS,
} from '../../constants/theme.constants';
import { ProgressBar } from './ProgressBar';

/** A small backup is checked within the delay, so this view does not flash. */
const DELAYED_FADE_IN =
  FadeIn.delay(LOADING_DELAY_MS).duration(MOTION_DURATION_MS);

export function CheckProgress({ fraction }: { fraction: number }) {
  return (
    <Animated.View entering={DELAYED_FADE_IN} style={layoutStyles.fill}>
      <ScrollScreen
        footer={<ProgressBar label="Checking" fraction={fraction} />}
      >
        <EmptyState
          icon={faFileLines}
          title="Reading your backup"
          message="Nothing changes until you confirm."
        />
      </ScrollScreen>
    </Animated.View>
  );
}
