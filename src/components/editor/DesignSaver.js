/**
 * Writes an open document to the design library, one write at a time, and
 * reports whether the file matches the document.
 */
export class DesignSaver {
  /**
   * @param {object} options
   * @param {object} options.library Has `saveDesign` and `closeDesign`, as `useDesignLibrary` does.
   * @param {{ id: string, module: string, title: string, isNew: boolean, challengeId?: string }} options.design
   * @param {object} options.document
   */
  constructor({ library, design, document }) {
    this.library = library;
    this.design = design;
    this.document = document;
    this.title = design.title;
    this.hasFile = !design.isNew;
    this.savedVersion = document.getVersion();
    this.isUploadQueued = true;
    this.allowsEmpty = false;
    this.isWriting = false;
    this.hasFailed = false;
    this.lastWrite = Promise.resolve();
    this.listeners = new Set();
  }

  subscribe = listener => {
    const unsubscribeFromDocument = this.document.subscribe(listener);
    this.listeners.add(listener);
    return () => {
      unsubscribeFromDocument();
      this.listeners.delete(listener);
    };
  };

  getTitle = () => this.title;

  /** @returns {'new' | 'changed' | 'saving' | 'saved' | 'failed'} */
  getStatus = () => {
    if (this.isWriting) {
      return 'saving';
    }
    if (this.hasUnsavedChanges()) {
      return this.hasFailed ? 'failed' : 'changed';
    }
    return this.hasFile ? 'saved' : 'new';
  };

  /** A new design gets no file while it is empty or untouched. */
  hasUnsavedChanges = () =>
    this.savedVersion !== this.document.getVersion() &&
    (this.hasFile || this.allowsEmpty || !this.document.isEmpty());

  /** Resolves to false if a write was needed and failed; never rejects. */
  save({ shouldUpload }) {
    return this.enqueueWrite(async () => {
      if (this.hasUnsavedChanges() || (shouldUpload && !this.isUploadQueued)) {
        await this.writeDesign(this.title, shouldUpload);
      }
    }).then(
      () => true,
      () => !this.hasUnsavedChanges(),
    );
  }

  /** As `save` with an upload, but also writes a new design without edits, if it has content or `allowsEmpty`. */
  async saveOnRequest({ allowsEmpty = false } = {}) {
    this.allowsEmpty = allowsEmpty;
    if (!this.hasFile && (allowsEmpty || !this.document.isEmpty())) {
      this.savedVersion = null;
    }
    return this.save({ shouldUpload: true });
  }

  /** Rejects, and keeps the previous title, if the write fails. */
  rename(title) {
    return this.enqueueWrite(async () => {
      if (title !== this.title) {
        await this.writeDesign(title, true);
      }
    });
  }

  /** Saves what is left and releases the design. Resolves like `save`. */
  async close() {
    const isSaved = await this.save({ shouldUpload: true });
    if (this.hasFile) {
      await this.library.closeDesign(this.design.id);
    }
    return isSaved;
  }

  enqueueWrite(write) {
    const result = this.lastWrite.then(write);
    this.lastWrite = result.catch(() => {});
    return result;
  }

  async writeDesign(title, shouldUpload) {
    const { id, module, challengeId } = this.design;
    const version = this.document.getVersion();
    this.setState({ isWriting: true });
    try {
      const scene = this.document.toScene();
      await this.library.saveDesign(
        { id, module, title, scene, challengeId },
        { shouldUpload },
      );
    } catch (error) {
      this.setState({ isWriting: false, hasFailed: true });
      throw error;
    }
    this.setState({
      title,
      savedVersion: version,
      isUploadQueued: shouldUpload,
      hasFile: true,
      isWriting: false,
      hasFailed: false,
    });
  }

  setState(changes) {
    Object.assign(this, changes);
    this.listeners.forEach(listener => listener());
  }
}
