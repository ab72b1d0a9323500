/** Forwards strokes to a tool, and tells subscribers whenever its preview may have changed. */
export class ObservableTool {
  constructor(tool) {
    this.tool = tool;
    this.listeners = new Set();
  }

  subscribe(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  hasTarget(ray) {
    return this.tool.hasTarget(ray);
  }

  beginStroke(ray) {
    this.tool.beginStroke(ray);
    this.notifyListeners();
  }

  moveStroke(ray) {
    this.tool.moveStroke(ray);
    this.notifyListeners();
  }

  endStroke() {
    this.tool.endStroke();
    this.notifyListeners();
  }

  cancelStroke() {
    this.tool.cancelStroke();
    this.notifyListeners();
  }

  notifyListeners() {
    this.listeners.forEach(listener => listener());
  }
}
