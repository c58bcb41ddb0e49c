import { createEngraving } from '../create-engraving';
import { LineCanvas } from '../line-canvas';

const SCENES = ['sea', 'moor', 'fog', 'forest', 'house', 'mountain', 'river'] as const;

describe.each(SCENES)('the %s scene', (scene) => {
  test('is stable for one seed', () => {
    expect(createEngraving(scene, 'kelpie')).toEqual(createEngraving(scene, 'kelpie'));
  });

  test('differs between consecutive seeds', () => {
    expect(createEngraving(scene, '2027-01-01')).not.toEqual(createEngraving(scene, '2027-01-02'));
  });

  test('has only well-formed path data', () => {
    for (const { pathData } of createEngraving(scene, 'kelpie')) {
      expect(pathData).toMatch(/^M[ML\d. -]+$/);
    }
  });
});

test('clips a line at the outline of a nearer shape', () => {
  const canvas = new LineCanvas();
  canvas.occludeBelow([
    [50, 10],
    [100, 10],
  ]);
  canvas.drawLine(
    [
      [0, 20],
      [100, 20],
    ],
    { opacity: 1 },
  );
  expect(canvas.getPaths()[0]?.pathData).toBe('M0 20L50 20');
});
