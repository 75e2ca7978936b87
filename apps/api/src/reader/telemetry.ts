/**
 * Without this, onnxruntime reports to its makers. Call it before the models load, and on the main
 * thread: a worker's `process.env` is only a copy, which native code does not see.
 */
export function turnOffTelemetry(): void {
  process.env.ORT_DISABLE_TELEMETRY = '1';
}
