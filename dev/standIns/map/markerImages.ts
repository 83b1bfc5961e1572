import pinDark from '../../../src/assets/markers/pin_dark@3x.png';
import pinLight from '../../../src/assets/markers/pin_light@3x.png';
import placeDark from '../../../src/assets/markers/place_dark@3x.png';
import placeLight from '../../../src/assets/markers/place_light@3x.png';

export const MARKER_IMAGE_URLS = {
  pin: { light: pinLight, dark: pinDark },
  place: { light: placeLight, dark: placeDark },
};
