// On the web, gestures need no root, so their library can wait until a screen uses one.
export { View as GestureRoot } from 'react-native';
