import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import wasmUrl from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';

/**
 * The player requests a CDN whenever its wasm URL fails to load. It therefore gets an in-memory copy
 * that is known to compile. Rejects if the bundled file cannot be fetched or compiled.
 */
export async function prepareAnimationRuntime(): Promise<void> {
  const response = await fetch(wasmUrl);
  const wasmBytes = await response.arrayBuffer();
  await WebAssembly.compile(wasmBytes);
  setWasmUrl(URL.createObjectURL(new Blob([wasmBytes], { type: 'application/wasm' })));
}
