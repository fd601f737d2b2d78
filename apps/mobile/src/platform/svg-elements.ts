export { G, Path } from 'react-native-svg';
