// `npm run build:artwork` renders these.

export const START_IMAGE = require('../../assets/markers/start.png');

export const PIN_IMAGES = [
  require('../../assets/markers/pin-1.png'),
  require('../../assets/markers/pin-2.png'),
  require('../../assets/markers/pin-3.png'),
  require('../../assets/markers/pin-4.png'),
  require('../../assets/markers/pin-5.png'),
  require('../../assets/markers/pin-6.png'),
  require('../../assets/markers/pin-7.png'),
  require('../../assets/markers/pin-8.png'),
  require('../../assets/markers/pin-9.png'),
  require('../../assets/markers/pin-10.png'),
];

export const SELECTED_PIN_IMAGES = [
  require('../../assets/markers/selected-1.png'),
  require('../../assets/markers/selected-2.png'),
  require('../../assets/markers/selected-3.png'),
  require('../../assets/markers/selected-4.png'),
  require('../../assets/markers/selected-5.png'),
  require('../../assets/markers/selected-6.png'),
  require('../../assets/markers/selected-7.png'),
  require('../../assets/markers/selected-8.png'),
  require('../../assets/markers/selected-9.png'),
  require('../../assets/markers/selected-10.png'),
];
