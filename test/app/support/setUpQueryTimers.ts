import { timeoutManager } from '@tanstack/react-query';

/** Clears the query cache's timers after each test, since they keep the unmounted app in memory. */
export function setUpQueryTimers() {
  const timers = [];

  function trackTimer(timer) {
    timers.push(timer);
    // One that is set after the last test must not keep Jest running.
    return timer.unref();
  }

  timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => trackTimer(setTimeout(callback, delayMs)),
    setInterval: (callback, delayMs) => trackTimer(setInterval(callback, delayMs)),
    clearTimeout,
    clearInterval,
  });
  afterEach(() => {
    for (const timer of timers.splice(0)) clearTimeout(timer);
  });
}
