import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import wasmUrl from '@lottiefiles/dotlottie-web/dotlottie-player.wasm';

/**
 * Rejects if the bundled wasm cannot be fetched or compiled. The player must not be mounted in that
 * case, because it would fall back to a CDN.
 */
export async function prepareAnimationRuntime(): Promise<void> {
  const response = await fetch(wasmUrl);
  await WebAssembly.compile(await response.arrayBuffer());
  setWasmUrl(wasmUrl);
}
