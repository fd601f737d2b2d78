import type { ComponentRef, Ref } from 'react';
import type { Text } from 'react-native';

/**
 * Returns the ref for the heading of a screen. The native stack moves screen-reader focus on
 * navigation itself, and a phone has no page title.
 */
export const usePageHeadingRef: (title: string) => Ref<ComponentRef<typeof Text>> = () => null;
