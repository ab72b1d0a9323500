import { strFromU8, unzipSync } from 'fflate';

import { inspectStl } from '../dev/modeling/inspectStl';
import { expect, getButton, getField, selectTab, test } from './support';
import {
  downloadFile,
  openPrintSheet,
  openSeededClass,
} from './support/insights';

test('a teacher exports the student table and a ZIP of print files', async ({
  page,
}) => {
  await openSeededClass(page);
  await selectTab(page, 'Insights');

  const csv = await downloadFile(page, 'Export table (CSV)');
  const lines = csv.bytes.toString('utf8').trimEnd().split('\r\n');
  expect(csv.fileName).toBe('Year-4-Makers-students.csv');
  expect(lines).toHaveLength(26);
  expect(lines[0]).toMatch(/^\uFEFF"Class","Label"/);
  expect(lines[25]).toMatch(/^"Year 4 Makers","Zoë","Sparkly Zebra",\d+,/);

  await openPrintSheet(page, 'A bridge for a toy car');
  await getField(page, 'Maximum size (optional)').fill('60');
  await getButton(page, 'Make ZIP').tap();
  await expect(page.getByText('25 of 25 models in the ZIP')).toBeVisible();
  const zip = await downloadFile(page, 'Share ZIP');

  const { 'Print-notes.txt': notes, ...stlFiles } = unzipSync(zip.bytes);
  expect(strFromU8(notes)).toContain('Loose parts');
  expect(Object.keys(stlFiles)).toHaveLength(25);
  expect(Object.keys(stlFiles)).toContain('Zoë-60mm.stl');
  for (const bytes of Object.values(stlFiles)) {
    const { defects, min, max } = inspectStl(Buffer.from(bytes));
    expect(defects).toEqual([]);
    expect(
      Math.max(...max.map((value, axis) => value - min[axis])),
    ).toBeLessThanOrEqual(60.01);
  }
});
