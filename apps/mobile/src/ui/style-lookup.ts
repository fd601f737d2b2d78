import { StyleSheet, type TextStyle } from 'react-native';

/**
 * Returns a lookup from a value of `property` to its style. The styles of `commonValues` are
 * registered once, because an inline style is processed again at every render.
 */
export function createStyleLookup<Property extends keyof TextStyle>(
  property: Property,
  commonValues: readonly TextStyle[Property][],
): (value: TextStyle[Property]) => Pick<TextStyle, Property> | undefined {
  const createStyle = (value: TextStyle[Property]): TextStyle => ({ [property]: value });
  const registeredStyles = new Map(
    commonValues.map((value) => [value, StyleSheet.create({ style: createStyle(value) }).style]),
  );
  return (value) =>
    value === undefined ? undefined : (registeredStyles.get(value) ?? createStyle(value));
}
