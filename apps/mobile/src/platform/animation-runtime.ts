/** On iOS and Android the Lottie player is compiled into the app. */
export function prepareAnimationRuntime(): Promise<void> {
  return Promise.resolve();
}
