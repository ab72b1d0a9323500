import { createEmptyScene } from '../../../modeling/scene';
import { VoxelDocument } from '../../../modeling/voxel/VoxelDocument';
import { DesignSaver } from '../DesignSaver';

function setUpSaver({ isNew = true } = {}) {
  const document = new VoxelDocument(createEmptyScene('blocker'));
  const library = {
    saveDesign: jest.fn(async () => {}),
    closeDesign: jest.fn(async () => {}),
  };
  const design = { id: 'design-1', module: 'blocker', title: 'Boat', isNew };
  function addVoxel() {
    const transaction = document.beginTransaction();
    transaction.addVoxel([document.grid.voxelCount, 0, 0], 1);
    transaction.commit();
  }
  return {
    document,
    library,
    addVoxel,
    saver: new DesignSaver({ library, design, document }),
  };
}

function listUploadFlags(library) {
  return library.saveDesign.mock.calls.map(
    ([, options]) => options.shouldUpload,
  );
}

test('a new design that is undone to empty is never written', async () => {
  const { saver, library, document, addVoxel } = setUpSaver();
  addVoxel();
  document.undo();
  await saver.close();
  expect(library.saveDesign).not.toHaveBeenCalled();
});

test('an unfinished first stroke does not create the design', async () => {
  const { saver, library, document } = setUpSaver();
  document.beginTransaction().addVoxel([0, 0, 0], 1);
  await saver.save({ shouldUpload: false });
  expect(library.saveDesign).not.toHaveBeenCalled();
});

test('an unchanged design is closed without a write', async () => {
  const { saver, library } = setUpSaver({ isNew: false });
  await saver.close();
  expect(library.saveDesign).not.toHaveBeenCalled();
  expect(library.closeDesign).toHaveBeenCalledWith('design-1');
});

test('saving after an autosave queues the upload once', async () => {
  const { saver, library, addVoxel } = setUpSaver();
  addVoxel();
  await saver.save({ shouldUpload: false });
  await Promise.all([
    saver.save({ shouldUpload: true }),
    saver.save({ shouldUpload: true }),
  ]);
  expect(listUploadFlags(library)).toEqual([false, true]);
});

test('an edit made during a write stays unsaved', async () => {
  const { saver, library, addVoxel } = setUpSaver();
  library.saveDesign.mockImplementationOnce(async () => addVoxel());
  addVoxel();
  await saver.save({ shouldUpload: true });
  expect(saver.getStatus()).toBe('changed');
});

test('the status follows an edit, a failed write and a retry', async () => {
  const { saver, library, addVoxel } = setUpSaver();
  const statuses = [saver.getStatus()];
  saver.subscribe(() => statuses.push(saver.getStatus()));
  library.saveDesign.mockRejectedValueOnce(new Error('ENOSPC'));
  addVoxel();
  expect(await saver.save({ shouldUpload: true })).toBe(false);
  expect(await saver.save({ shouldUpload: true })).toBe(true);
  expect(statuses).toEqual([
    'new',
    'changed',
    'saving',
    'failed',
    'saving',
    'saved',
  ]);
});

test('a failed rename keeps the previous title', async () => {
  const { saver, library } = setUpSaver();
  library.saveDesign.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(saver.rename('Ship')).rejects.toThrow('ENOSPC');
  expect(saver.getTitle()).toBe('Boat');
});
