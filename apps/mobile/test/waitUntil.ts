const TIMEOUT_MS = 30_000;

export function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Polls in real time until `condition` returns a truthy value, and resolves to that value. */
export async function waitUntil<Value>(
  condition: () => Value | Promise<Value>,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await condition();
    if (value) return value;
    await waitForNextTask();
  }
  throw new Error(`Condition not met within TIMEOUT_MS=${TIMEOUT_MS}: ${condition}`);
}
