// The package root imports Skia, which the app does not include.
export { default as SvgChart, SVGRenderer } from '@wuba/react-native-echarts/svgChart';
