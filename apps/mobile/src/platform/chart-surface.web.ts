// Only the package root resolves to the browser implementation.
export { SvgChart, SVGRenderer } from '@wuba/react-native-echarts';
