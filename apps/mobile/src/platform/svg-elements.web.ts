// react-native-svg wraps each element in a class component, and a scene has hundreds of elements.
export const G = 'g';
export const Path = 'path';
export const Svg = 'svg';
