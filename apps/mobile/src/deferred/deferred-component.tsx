import type { ComponentType, ReactNode } from 'react';
import { ChunkFallback } from './chunk-fallback';
import { useDeferredChunk, type DeferredChunk } from './chunk-loader';

type DeferredComponents = DeferredChunk['components'];

/**
 * Returns a component that renders the export `name` of components.ts once the deferred chunk has
 * loaded. `React.lazy` would cache a failed download, and would suspend again for each screen.
 */
export function createDeferredComponent<Name extends keyof DeferredComponents>(
  name: Name,
): DeferredComponents[Name] {
  function DeferredComponent(props: object): ReactNode {
    const { chunk } = useDeferredChunk();
    if (chunk === null) return <ChunkFallback />;
    const Component = chunk.components[name] as ComponentType;
    return <Component {...props} />;
  }
  return DeferredComponent as DeferredComponents[Name];
}
