/** An inactivity timeout: `signal` aborts when `reset` is not called for `timeoutMs`, or when `parentSignal` aborts. */
export function createWatchdog(timeoutMs, parentSignal) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    let timer = setTimeout(abort, timeoutMs);
    let isStopped = false;

    parentSignal?.addEventListener('abort', abort);
    if (parentSignal?.aborted) {
        abort();
    }

    return {
        signal: controller.signal,
        reset() {
            clearTimeout(timer);
            if (!isStopped) {
                timer = setTimeout(abort, timeoutMs);
            }
        },
        stop() {
            isStopped = true;
            clearTimeout(timer);
            parentSignal?.removeEventListener('abort', abort);
        },
    };
}
