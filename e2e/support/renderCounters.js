/** Runs in the page before the app. three clears the canvas once per frame. */
export function installCounters() {
  window.counters = { frameCount: 0, commitCount: 0 };
  const { clear } = WebGL2RenderingContext.prototype;
  WebGL2RenderingContext.prototype.clear = function (mask) {
    window.counters.frameCount += 1;
    clear.call(this, mask);
  };
  // React Refresh sends each update to a renderer by id, and Fiber is a second renderer.
  let rendererCount = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => ++rendererCount,
    onCommitFiberRoot: () => {
      window.counters.commitCount += 1;
    },
  };
}

export function takeCounters(page) {
  return page.evaluate(() => {
    const { counters } = window;
    window.counters = { frameCount: 0, commitCount: 0 };
    return counters;
  });
}
