import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { MAX_SCORE } from '../constants/limits.constants';
import { Icon } from './Icon';
import { RingArcs } from './RingArcs';

const FULL_SCORES = { food: MAX_SCORE, vibe: MAX_SCORE, value: MAX_SCORE };

/** The full ring with cutlery, as on the app icon. */
export function BrandMark({ diameter }: { diameter: number }) {
  return (
    <RingArcs scores={FULL_SCORES} diameter={diameter}>
      <Icon icon={faUtensils} size={Math.round(diameter * 0.36)} color="text" />
    </RingArcs>
  );
}
